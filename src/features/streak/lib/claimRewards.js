import { confirmedConfig } from "../../../shared/queries/configQuery";
import { grantRewards, rewardsDue } from "../stores/streakStore";

/** An unlock is for good, so a saved config only prompts it: the operator is asked first. */
export async function claimRewards(config) {
  if (rewardsDue(config).length) grantRewards(await confirmedConfig(), Date.now());
}
