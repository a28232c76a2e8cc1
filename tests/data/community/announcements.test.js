import { MEETING_INPUT } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";

const ATTENDANCE = { announcementId: "meeting", memberId: "kenanga", isAttending: true };

let community;

async function listUnreadIds(business = community.memberBusiness) {
  return (await community.readMembership(business)).unreadAnnouncementIds;
}

beforeEach(async () => {
  community = await createCallableCommunity();
  await community.runAsManager("saveAnnouncement", MEETING_INPUT);
});

test("an announcement that is sent twice is unread once, and not for its author", async () => {
  await community.runAsManager("saveAnnouncement", MEETING_INPUT);

  expect(await listUnreadIds()).toEqual(["meeting"]);
  expect(await listUnreadIds(community.managerBusiness)).toEqual([]);
});

test("editing a member keeps their unread announcements", async () => {
  await community.runAsManager("saveCommunityMember", {
    memberId: "kenanga",
    name: "Kenanga",
    ownerName: "",
    isExempt: true,
  });

  expect(await listUnreadIds()).toEqual(["meeting"]);
});

test.each([
  [{ text: "Agenda baru" }, []],
  [{ location: "Aula Pancoran" }, ["meeting"]],
])("after the edit %j of a read meeting, the unread ids are %j", async (changes, expectedIds) => {
  await community.runAsMember("markAnnouncementsRead", { announcementIds: ["meeting"] });

  await community.runAsManager("saveAnnouncement", { ...MEETING_INPUT, ...changes });

  expect(await listUnreadIds()).toEqual(expectedIds);
});

test("a meeting cannot be moved to the past", async () => {
  await expectRejection(
    community.runAsManager("saveAnnouncement", {
      ...MEETING_INPUT,
      startsAt: "2020-01-01T00:00:00.000Z",
    }),
    "community/past-meeting",
  );
});

test("deleting a meeting deletes its responses and its unread state", async () => {
  await community.runAsMember("respondToMeeting", ATTENDANCE);

  await community.runAsManager("deleteAnnouncement", { announcementId: "meeting" });

  expect(await community.list("meetingResponses")).toEqual([]);
  expect(await listUnreadIds()).toEqual([]);
});

test("a member who responds several times counts once, with their last response", async () => {
  for (const isAttending of [true, true, false]) {
    await community.runAsMember("respondToMeeting", { ...ATTENDANCE, isAttending });
  }

  expect(await community.read("announcements/meeting")).toMatchObject({
    attendingCount: 0,
    declinedCount: 1,
  });
});

test.each([
  ["saveAnnouncement", MEETING_INPUT],
  ["pinAnnouncement", { announcementId: "meeting", isPinned: true }],
  ["deleteAnnouncement", { announcementId: "meeting" }],
  ["respondToMeeting", { ...ATTENDANCE, memberId: "cemara" }],
])("a member cannot run %s for others", async (name, input) => {
  await expectRejection(community.runAsMember(name, input), "access/not-admin");
});

test("a former member cannot respond", async () => {
  await community.runAsMember("leaveCommunity");

  await expectRejection(
    community.runAsMember("respondToMeeting", ATTENDANCE),
    "community/member-not-active",
  );
});

test("a meeting that has started takes no response", async () => {
  await seedDocuments({
    [`${community.path}/announcements/meeting`]: { meeting: { startsAt: new Date("2020-01-01") } },
  });

  await expectRejection(
    community.runAsMember("respondToMeeting", ATTENDANCE),
    "community/meeting-closed",
  );
});
