import { StatusTag } from "../../../components/base/StatusTag";

const TAG_PROPS = {
  pending: { label: "Pending", tone: "highlight" },
  approved: { label: "Approved", tone: "success" },
  declined: { label: "Declined", tone: "danger" }
};

export function PartnerRequestTag({ status }) {
  return <StatusTag {...TAG_PROPS[status]} />;
}
