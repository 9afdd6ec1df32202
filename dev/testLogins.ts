/** The seeded accounts. Each also signs in the ordinary way, as `<userId>@example.com`. */
export const TEST_LOGINS = {
  freeMember: { userId: "maya", label: "Maya · Free" },
  plusMember: { userId: "theo", label: "Theo · Plus" },
  proMember: { userId: "priya", label: "Priya · Pro" },
  venue: { userId: "venue", label: "Marlowe’s · Venue" },
  coach: { userId: "coach", label: "Nadia · Coach" },
  reviewer: { userId: "reviewer", label: "Reviewer" },
};
