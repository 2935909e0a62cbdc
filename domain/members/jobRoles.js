export const JOB_ROLE_LABELS = {
  chef: "Chef",
  bartender: "Bartender",
  waiter: "Waiter",
  barista: "Barista",
  sommelier: "Sommelier",
  manager: "Manager",
  other: "Other"
};

export const JOB_ROLES = Object.keys(JOB_ROLE_LABELS);
