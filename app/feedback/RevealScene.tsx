import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import type { BlurredPhoto, ProfileSummary } from "@/domain/models/profile";

import { RevealCaption } from "./RevealCaption";
import { RevealFrame } from "./RevealFrame";
import { RevealPhoto } from "./RevealPhoto";
import { type RevealStatus, usePhotoReveal } from "./usePhotoReveal";

function getCaption(status: RevealStatus, firstName: string): { title: string; message: string } {
  switch (status) {
    case "loading":
    case "animating":
      return { title: "You met first", message: "Now let’s have a little more light." };
    case "offline":
      return { title: "Worth the wait", message: `${firstName}’s photo will clear as soon as you’re back online.` };
    case "failed":
      return { title: "Still softened", message: `We couldn’t load ${firstName}’s photo.` };
    case "revealed":
      return {
        title: `Here’s ${firstName}`,
        message: "You’ve shared a table, so your photos are clear to each other now.",
      };
  }
}

interface RevealSceneProps {
  summary: ProfileSummary;
  photo: BlurredPhoto;
}

export function RevealScene({ summary: { userId, firstName }, photo }: RevealSceneProps): ReactElement {
  const reveal = usePhotoReveal();
  const photoLabel = reveal.status === "revealed" ? `${firstName}’s photo` : `${firstName}’s softened photo`;

  return (
    <>
      <RevealFrame progress={reveal.progress} accessibilityLabel={photoLabel}>
        <RevealPhoto userId={userId} photo={photo} reveal={reveal} />
      </RevealFrame>
      <RevealCaption {...getCaption(reveal.status, firstName)}>
        {reveal.status === "failed" && (
          <Button label="Try again" variant="text" icon="refresh" onPress={reveal.retryLoad} />
        )}
      </RevealCaption>
    </>
  );
}
