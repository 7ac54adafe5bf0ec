export { CreateChallengeScreen as default } from "../../../features/challenges/CreateChallengeScreen";
