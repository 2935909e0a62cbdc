import { StatusTag } from "../../../components/base/StatusTag";

const STATUS_TAGS = {
  active: { label: "Active", tone: "success" },
  suspended: { label: "Suspended", tone: "danger" },
  deleted: { label: "Being deleted", tone: "neutral" }
};

export function MemberStatusTag({ status }) {
  return <StatusTag alignSelf="center" {...STATUS_TAGS[status]} />;
}
