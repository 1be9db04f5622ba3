import type { Page } from "@playwright/test";

import type { TopicPage } from "@/lib/api/types";

import { pressButton, pressSheetButton, selectOption } from "../support/actions";
import type { Account } from "../support/api";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getResident = selectSeedUser("ada");
const getManager = selectSeedUser("ngozi");
const residentScreen = { getUser: getResident, states: STATIC_STATES };
const managerScreen = { getUser: getManager, states: STATIC_STATES };

/** Returns a `path` for the seed topic that `search` finds. */
function selectTopicPath(search: string, template = "/topics/:id") {
  return async ({ api }: Account): Promise<string> => {
    const [topic] = (await api.get<TopicPage>(`/topics?search=${search}`)).items;
    if (!topic) throw new Error(`the seed has no topic that matches search=${search}`);
    return template.replace(":id", topic.id);
  };
}

function selectPostAction(name: string): (page: Page) => Promise<void> {
  return async (page) => {
    await openSheetWith(/^Options for/)(page);
    await pressSheetButton(page, name);
  };
}

const topicPath = selectTopicPath("pitch");
const pollPath = selectTopicPath("improve");

captureScreen({ name: "resident/forum", getUser: getResident, path: "/community" });
captureScreen({
  ...residentScreen,
  name: "resident/forum-topic",
  path: topicPath,
  states: DETAIL_STATES,
});
captureScreen({ ...residentScreen, name: "resident/forum-topic-form", path: "/topics/new" });
captureScreen({
  ...residentScreen,
  name: "resident/forum-menu",
  path: topicPath,
  interact: openSheetWith(/^Options for/),
});
captureScreen({
  ...residentScreen,
  name: "resident/forum-report",
  path: topicPath,
  interact: selectPostAction("Report"),
});
captureScreen({
  ...residentScreen,
  name: "resident/poll-vote",
  path: pollPath,
  interact: (page) => selectOption(page, "drains"),
});
captureScreen({
  ...residentScreen,
  name: "resident/poll-results",
  path: selectTopicPath("meeting"),
});

captureScreen({ name: "manager/forum", getUser: getManager, path: "/forum" });
captureScreen({ name: "manager/moderation", getUser: getManager, path: "/moderation" });
captureScreen({
  ...managerScreen,
  name: "manager/forum-removal",
  path: topicPath,
  interact: selectPostAction("Remove from the forum"),
});
captureScreen({ ...managerScreen, name: "manager/announcement", path: selectTopicPath("tank") });
captureScreen({ ...managerScreen, name: "manager/announcement-form", path: "/announcements/new" });
captureScreen({
  ...managerScreen,
  name: "manager/announcement-editor",
  path: selectTopicPath("tank", "/announcements/:id/edit"),
  states: DETAIL_STATES,
});
captureScreen({ ...managerScreen, name: "manager/poll", path: pollPath });
captureScreen({
  ...managerScreen,
  name: "manager/poll-form",
  path: "/polls/new",
  interact: (page) => pressButton(page, "Add an option"),
});
