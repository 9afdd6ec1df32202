import { detectSafetyConcern } from "@/domain/safetyConcern";

describe("detectSafetyConcern", () => {
  it.each([
    "I want to kill myself",
    "I’ve been feeling SUICIDAL",
    "I don’t want to be here any more",
    "thinking about self-harm again",
    "I might hurt\nmyself",
  ])("detects self-harm in %j", (text) => {
    expect(detectSafetyConcern(text)).toBe("selfHarm");
  });

  it.each([
    "I don't feel safe",
    "he is following me",
    "I think my drink was spiked",
    "She won’t let me leave",
    "He hit me",
  ])("detects danger in %j", (text) => {
    expect(detectSafetyConcern(text)).toBe("danger");
  });

  it.each([
    "",
    "These nerves are killing me",
    "It hit me that I like him",
    "I’m scared I’ll be boring",
    "We shared some grapes",
    "I don’t want to live in London",
  ])("detects nothing in %j", (text) => {
    expect(detectSafetyConcern(text)).toBeNull();
  });
});
