import type { ReactElement } from "react";
import { useSharedValue } from "react-native-reanimated";

import { NightSky } from "./NightSky";
import { RevealCaption } from "./RevealCaption";
import { RevealFrame } from "./RevealFrame";

interface NoPhotoSceneProps {
  firstName: string;
}

export function NoPhotoScene({ firstName }: NoPhotoSceneProps): ReactElement {
  const progress = useSharedValue(1);

  return (
    <>
      <RevealFrame progress={progress} accessibilityLabel="A candle and two glasses at a window">
        <NightSky />
      </RevealFrame>
      <RevealCaption
        title={`You met ${firstName}`}
        message={`${firstName} hasn’t added a photo, so you’ve already had the best view.`}
      />
    </>
  );
}
