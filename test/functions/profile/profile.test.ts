import { getCityById } from "@/functions/src/profile/cities";
import { buildProfile, buildSummary } from "@/test/builders/accounts";
import { buildProfileInput } from "@/test/builders/registration";
import { createMember, createUser } from "@/test/factories/accounts";
import { addProfilePhoto } from "@/test/factories/photos";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();
const BRISBANE_CITY_ID = 2174003;

async function searchCities(query: string) {
  const { cities } = await runAction(server, await createUser(server, { onboardedAt: null }), "searchCities", {
    query,
  });
  return cities;
}

async function listShardIds(userId: string) {
  const shards = await server.getCollection("candidateShards").get();
  return shards.docs.filter((shard) => userId in shard.data().entries).map(({ id }) => id);
}

describe("searchCities", () => {
  it.each([
    ["sao paulo", "São Paulo", "Brazil"],
    ["ZURICH", "Zürich", "Switzerland"],
    ["lodz", "Łódź", "Poland"],
    ["bristol", "Bristol", "United Kingdom"],
    ["new york", "New York City", "United States"],
    ["york", "York", "United Kingdom"],
    ["saint louis", "St. Louis", "United States"],
    ["stoke on trent", "Stoke-on-Trent", "United Kingdom"],
    ["london, canada", "London", "Canada"],
  ])("ranks first for %j: %s, %s", async (query, name, countryName) => {
    expect((await searchCities(query))[0]).toMatchObject({ name, countryName });
  });

  it("distinguishes namesakes by the name of their region", async () => {
    const cities = await searchCities("Springfield");

    expect(cities.slice(0, 3).map(({ regionName }) => regionName)).toEqual(["Missouri", "Massachusetts", "Illinois"]);
  });

  it("selects a region after a comma", async () => {
    expect((await searchCities("Springfield, Vermont"))[0]).toMatchObject({
      name: "Springfield",
      regionName: "Vermont",
    });
  });

  it("returns at most 8 cities", async () => {
    expect(await searchCities("sa")).toHaveLength(8);
  });

  it.each(["qqqqq", ".*"])("returns no city for %j", async (query) => {
    expect(await searchCities(query)).toEqual([]);
  });
});

describe("getCityById", () => {
  it("rejects an unknown id", async () => {
    await expect(getCityById(1)).rejects.toMatchObject({ reason: "cityNotFound" });
  });
});

describe("completeOnboarding", () => {
  async function createOnboardedMember() {
    const userId = await createUser(server, { onboardedAt: null });
    await runAction(server, userId, "completeOnboarding", buildProfileInput());
    return userId;
  }

  it("stores the answers with the coordinates and time zone of the city", async () => {
    const userId = await createOnboardedMember();

    expect(await getDocument(server, "profiles", userId)).toEqual(buildProfile(userId));
  });

  it("creates a summary with no private field", async () => {
    const userId = await createOnboardedMember();

    expect(await getDocument(server, "profileSummaries", userId)).toEqual(buildSummary(userId));
  });

  it("marks the user as onboarded", async () => {
    const userId = await createOnboardedMember();

    expect(await getDocument(server, "users", userId)).toMatchObject({ onboardedAt: START_TIME_MS });
  });

  it("adds the member to the candidate index", async () => {
    expect(await listShardIds(await createOnboardedMember())).toHaveLength(1);
  });

  it("puts the photos that were uploaded during onboarding in the summary", async () => {
    const userId = await createUser(server, { onboardedAt: null });
    const photoId = await addProfilePhoto(server, userId);

    await runAction(server, userId, "completeOnboarding", buildProfileInput());

    expect((await getDocument(server, "profileSummaries", userId)).photos).toMatchObject([{ id: photoId }]);
  });

  it("does not reset the usage counters when it is repeated", async () => {
    const userId = await createOnboardedMember();
    await server
      .getCollection("usage")
      .doc(userId)
      .update({ requestSentTimes: [START_TIME_MS] });

    await runAction(server, userId, "completeOnboarding", buildProfileInput());

    expect(await getDocument(server, "usage", userId)).toMatchObject({ requestSentTimes: [START_TIME_MS] });
  });

  it("replaces the role claim of an interrupted application", async () => {
    const userId = await createUser(server, { onboardedAt: null });
    await server.auth.setCustomUserClaims(userId, { role: "venue" });

    await runAction(server, userId, "completeOnboarding", buildProfileInput());

    expect((await server.auth.getUser(userId)).customClaims).toEqual({ role: "member" });
  });

  it("rejects a user who consented as a venue", async () => {
    const userId = await createUser(server, { onboardedAt: null, requestedRole: "venue" });

    const result = runAction(server, userId, "completeOnboarding", buildProfileInput());

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});

describe("updateProfile", () => {
  it("updates the summary and keeps its photos", async () => {
    const userId = await createMember(server);
    const photoId = await addProfilePhoto(server, userId);

    await runAction(server, userId, "updateProfile", buildProfileInput({ firstName: "Ольга" }));

    expect(await getDocument(server, "profileSummaries", userId)).toMatchObject({
      firstName: "Ольга",
      photos: [{ id: photoId }],
    });
  });

  it("ignores the fields that only the server writes", async () => {
    const serverFields = { paused: true, lateCancellations: [{ cancelledAt: START_TIME_MS, isBlock: false }] };
    const userId = await createMember(server, serverFields);

    await runAction(
      server,
      userId,
      "updateProfile",
      buildProfile("other", { birthDate: "2001-01-01", city: "@maya", lat: 0 }),
    );

    expect(await getDocument(server, "profiles", userId)).toEqual(buildProfile(userId, serverFields));
  });

  it("takes the name and time zone of a new city from the city list", async () => {
    const userId = await createMember(server);

    await runAction(server, userId, "updateProfile", buildProfileInput({ cityId: BRISBANE_CITY_ID }));

    expect(await getDocument(server, "profiles", userId)).toMatchObject({
      city: "Brisbane",
      timeZone: "Australia/Brisbane",
    });
  });

  it("moves the candidate index entry to the new city", async () => {
    const userId = await createMember(server);
    const [previousShardId] = await listShardIds(userId);

    await runAction(server, userId, "updateProfile", buildProfileInput({ cityId: BRISBANE_CITY_ID }));

    const shardIds = await listShardIds(userId);
    expect(shardIds).toHaveLength(1);
    expect(shardIds).not.toContain(previousShardId);
  });

  it("keeps the daily counter when the city changes", async () => {
    const userId = await createMember(server);
    const matches = { count: 1, resetsAt: Date.parse("2027-01-15T00:00:00Z"), timeZone: "Europe/London" };
    await server.getCollection("usage").doc(userId).update({ matches });

    await runAction(server, userId, "updateProfile", buildProfileInput({ cityId: BRISBANE_CITY_ID }));

    expect(await listDocuments(server, "usage")).toMatchObject([{ matches }]);
  });
});
