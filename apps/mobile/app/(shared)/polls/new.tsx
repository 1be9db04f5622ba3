// The topic screen replaces this one. Across groups, that would replace the manager's whole stack.
export { PollFormScreen as default } from "@/features/polls/poll-form-screen";
