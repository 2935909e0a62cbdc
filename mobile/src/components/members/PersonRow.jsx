import { getJobLabel } from "../../utils/getJobLabel";
import { Avatar } from "../base/Avatar";
import { ListRow } from "../base/ListRow";

/** A member's photo and name above `subtitle`, by default the job. Other props go to ListRow. */
export function PersonRow({ person, subtitle = getJobLabel(person), ...rowProps }) {
  return (
    <ListRow
      title={person.fullName}
      subtitle={subtitle}
      leading={<Avatar fullName={person.fullName} photoUrl={person.photoUrl} />}
      {...rowProps}
    />
  );
}
