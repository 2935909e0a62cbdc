import { createStaffRepository } from "../database/repositories/staffRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";

/** Returns the user record of each staff member of `venueId` whose deletion has not started. */
export async function listStaffUsers(store, venueId) {
  const staff = await createStaffRepository(store).listStaff(venueId);
  const users = await createUserRepository(store).getUsers(staff.map(({ id }) => id));
  return users.filter(Boolean);
}
