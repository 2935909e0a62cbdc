import { toast } from "@tamagui/toast";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { useState } from "react";
import { Avatar } from "../../../components/base/Avatar";
import { ConfirmSheet } from "../../../components/base/ConfirmSheet";
import { IconButton } from "../../../components/base/IconButton";
import { ListRow } from "../../../components/base/ListRow";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { useReviewerRemoval } from "../../../state/club/useReviewers";
import { useAccount } from "../../../state/session/SessionProvider";
import { joinDetails } from "../../../utils/textFormats";

export function ReviewerRow({ reviewer, isLastReviewer }) {
  const { userId, email, fullName, photoUrl } = reviewer;
  const isCaller = useAccount().userId === userId;
  const isNarrow = useIsNarrowLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useReviewerRemoval({
    onSuccess: () => toast(`${email} is no longer a reviewer`)
  });

  return (
    <>
      <ListRow
        leading={!isNarrow && <Avatar fullName={fullName ?? email} photoUrl={photoUrl} size={40} />}
        title={fullName ?? email}
        subtitle={joinDetails(
          isCaller && "You",
          fullName && email,
          isLastReviewer && "the only reviewer"
        )}
        trailing={
          !isLastReviewer && (
            <IconButton
              icon={UserRoundMinus}
              label={`Remove ${email}`}
              variant="bare"
              color="foregroundMuted"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={isCaller ? "Step down as a reviewer?" : "Remove this reviewer?"}
        message={`${isCaller ? "You lose" : `${email} loses`} access to applications, members and venues at once. A membership isn't affected.`}
        confirmLabel={isCaller ? "Step down" : "Remove reviewer"}
        isLoading={removal.isPending}
        error={removal.error}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => removal.mutate({ reviewerUserId: userId })}
      />
    </>
  );
}
