import { selectTab } from "../support/actions";
import {
  captureScreen,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getUser = selectSeedUser("ada");

function selectConversationPath(peerKey: string): () => Promise<string> {
  return async () => `/conversations/with/${(await selectSeedUser(peerKey)()).user.id}`;
}

captureScreen({
  name: "resident/directory",
  getUser,
  path: "/community",
  interact: (page) => selectTab(page, "Residents"),
});
captureScreen({
  name: "resident/conversations",
  getUser,
  path: "/community",
  interact: (page) => selectTab(page, "Messages"),
});
captureScreen({ name: "resident/conversation", getUser, path: selectConversationPath("ngozi") });
captureScreen({
  name: "resident/conversation-recipients",
  getUser,
  path: "/conversations",
  interact: openSheetWith("New message"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/conversation-block",
  getUser,
  path: selectConversationPath("fatima"),
  interact: openSheetWith(/^Block /),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/conversation-blocked",
  getUser: selectSeedUser("zainab"),
  path: selectConversationPath("efe"),
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/conversations",
  getUser: selectSeedUser("ngozi"),
  path: "/conversations",
});
captureScreen({
  name: "worker/conversations",
  getUser: selectSeedUser("tunde"),
  path: "/messages",
});
