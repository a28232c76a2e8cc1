import { enrollStaff } from "../../../data/training/enrollments.js";
import { createTestBusiness } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { addProduct } from "../../support/marketplace.js";
import { createOrganizer, publishCourse } from "../../support/training.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness({ isEmailVerified: false, gateway: "midtrans" });
});

test("an unverified owner cannot list a product", async () => {
  await expectRejection(addProduct(business), "account/email-unverified");
});

test("an unverified owner cannot take a course seat", async () => {
  const courseId = await publishCourse(await createOrganizer());

  await expectRejection(
    enrollStaff(business.owner, { courseId, staffId: business.owner.userId }),
    "account/email-unverified",
  );
});
