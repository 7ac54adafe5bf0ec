export { ChallengeScreen as default } from "../../../features/challenges/ChallengeScreen";
