import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { renderApp } from "../support/renderApp";
import { fillField, pressControl, pressText } from "../support/userActions";

const PAGE_SIZE = 25;

async function openApplication({ fullName }, account) {
  await renderApp({ account: account ?? (await backend.createReviewer()) });
  await fillField("Name or workplace", fullName);
  await pressText(fullName);
  await screen.findByRole("heading", { name: fullName });
}

async function createConsecutiveApplicants() {
  const applicants = [await backend.createApplicant(), await backend.createApplicant()];
  await backend.setConsecutiveSubmissionTimes(applicants.map(({ applicationId }) => applicationId));
  return applicants;
}

function getApplication({ applicationId }) {
  return backend.database.get(`applications/${applicationId}`);
}

test("one tap approves the open application and opens the next", async () => {
  const [first, second] = await createConsecutiveApplicants();
  await openApplication(first);
  await screen.findByRole("button", { name: "Skip to the next application", disabled: false });

  await pressControl("Approve");

  expect(await screen.findByRole("heading", { name: second.fullName })).toBeOnTheScreen();
  expect((await getApplication(first)).status).toBe("approved");
});

test("the open proof and the next one load without being cached", async () => {
  const [first, second] = await createConsecutiveApplicants();

  await openApplication(first);

  await waitFor(() => {
    const uncachedImages = screen
      .UNSAFE_getAllByType(Image)
      .filter(({ props }) => props.cachePolicy === "none");
    expect(uncachedImages.map(({ props }) => props.recyclingKey)).toEqual([
      first.proofUrl,
      second.proofUrl
    ]);
  });
});

test("a preset note can be edited before it is sent", async () => {
  const applicant = await backend.createApplicant();
  await openApplication(applicant);
  await pressControl("Reject");
  await pressControl("Too old", "checkbox");
  const presetNote = screen.getByLabelText("Note to the applicant").props.value;

  await fillField("Note to the applicant", `${presetNote} December is fine.`);
  await pressControl("Reject and send note");

  await screen.findByText(`${applicant.fullName} has your note`);
  expect((await getApplication(applicant)).reviewerNote).toMatch(/too old.* December is fine\.$/);
});

test("a second reviewer sees that the application is already decided", async () => {
  const applicant = await backend.createApplicant();
  const { applicationId } = applicant;
  await openApplication(applicant);

  await backend.call("approveApplication", await backend.createReviewer(), { applicationId });

  expect(await screen.findByText("Already decided")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Approve" })).not.toBeOnTheScreen();
});

test("a name that a member already has is flagged", async () => {
  const applicant = await backend.createApplicant();
  const member = await backend.createMember({ fullName: applicant.fullName.toUpperCase() });

  await openApplication(applicant);

  expect(await screen.findByText("Same name as member")).toBeOnTheScreen();
  expect(screen.getByText(member.memberNumber)).toBeOnTheScreen();
});

test("a resubmission shows the earlier attempt's note", async () => {
  const reviewer = await backend.createReviewer();
  const account = await backend.createApplicant();
  await backend.call("rejectApplication", reviewer, {
    applicationId: account.applicationId,
    note: "Too blurry."
  });

  await openApplication(await backend.createApplicant({ account }), reviewer);

  expect(await screen.findByText("Too blurry.")).toBeOnTheScreen();
});

describe("with 300 waiting applications", () => {
  let applicationIds;
  beforeAll(async () => {
    applicationIds = await backend.createApplicationBacklog({ count: 300, workplace: "Canteen" });
  });
  afterAll(() => backend.deleteApplications(applicationIds));

  test("the queue reads one page at a time", async () => {
    const pageSizes = [];
    await renderApp({
      account: await backend.createReviewer(),
      wrapServices: (services) => recordPageSizes(services, pageSizes)
    });
    await screen.findByText(/^[3-9]\d\d waiting/);
    await screen.findAllByLabelText(/, waiting /);
    expect(pageSizes).toEqual([PAGE_SIZE]);

    fireEvent(screen.getByTestId("application-queue"), "endReached");

    await waitFor(() => expect(pageSizes).toEqual([PAGE_SIZE, PAGE_SIZE]));
  });
});

// Other tests add and decide applications meanwhile, so only each new page's first snapshot counts.
// A listener with endAt keeps a page that is already loaded live.
function recordPageSizes({ database, ...services }, pageSizes) {
  function subscribeAndRecord(descriptor, onData, onError) {
    let isNewPage = descriptor.collection === "applications" && !descriptor.endAt;
    function handleData(data) {
      if (isNewPage) pageSizes.push(data.length);
      isNewPage = false;
      onData(data);
    }
    return database.subscribe(descriptor, handleData, onError);
  }
  return { ...services, database: { ...database, subscribe: subscribeAndRecord } };
}
