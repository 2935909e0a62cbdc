import { useEffect, useState } from "react";
import { useOwnApplication } from "../../state/applications/useOwnApplication";
import { ApplicationForm } from "./form/ApplicationForm";

/** The form, prefilled from the rejected attempt. It closes when a newer attempt arrives. */
export function ResubmissionScreen({ navigation }) {
  const { data: latestAttempt } = useOwnApplication();
  const [rejectedAttempt] = useState(latestAttempt);
  const isSuperseded = latestAttempt?.id !== rejectedAttempt.id;

  useEffect(() => {
    if (isSuperseded) navigation.popToTop();
  }, [isSuperseded, navigation]);

  return (
    <ApplicationForm
      title="Fix your application"
      rejectedAttempt={rejectedAttempt}
      onBack={navigation.goBack}
    />
  );
}
