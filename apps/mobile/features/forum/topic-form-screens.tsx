import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/components/form-loader";
import { Banner } from "@/components/ui/banner";
import { useRecordId } from "@/hooks/use-record-id";
import { closeScreen } from "@/lib/navigation";

import {
  useCacheTopic,
  useCreateTopicMutation,
  useTopicQuery,
  useUpdateAnnouncementMutation,
} from "./queries";
import { TopicEditor } from "./topic-editor";

function NewTopicForm({ kind }: { kind: "discussion" | "announcement" }) {
  const { t } = useTranslation();
  const topicId = useRecordId();
  const cacheTopic = useCacheTopic();
  const createMutation = useCreateTopicMutation({
    onSuccess: (topic) => {
      cacheTopic(topic);
      router.replace(`/topics/${topic.id}`);
    },
  });
  const isAnnouncement = kind === "announcement";
  return (
    <TopicEditor
      kind={kind}
      title={t(isAnnouncement ? "forum.newAnnouncement" : "forum.startTopic")}
      submitLabel={t(`forum.postLabels.${kind}`)}
      defaultValues={{ title: "", body: "", pinned: isAnnouncement }}
      mutation={createMutation}
      onSubmit={(values) => createMutation.mutate({ ...values, id: topicId, isAnnouncement })}
    >
      <Banner tone="neutral" icon="groups" message={t(`forum.audiences.${kind}`)} />
    </TopicEditor>
  );
}

export function NewTopicScreen() {
  return <NewTopicForm kind="discussion" />;
}

export function NewAnnouncementScreen() {
  return <NewTopicForm kind="announcement" />;
}

export function EditAnnouncementScreen() {
  const { t } = useTranslation();
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const topicQuery = useTopicQuery(topicId);
  const updateMutation = useUpdateAnnouncementMutation(topicId, { onSuccess: closeScreen });

  return (
    <FormLoader title={t("forum.editAnnouncement")} query={topicQuery}>
      {({ title, body, pinned }) => (
        <TopicEditor
          kind="announcement"
          title={t("forum.editAnnouncement")}
          submitLabel={t("common.save")}
          defaultValues={{ title, body, pinned }}
          mutation={updateMutation}
          onSubmit={updateMutation.mutate}
        >
          <Banner tone="neutral" icon="notifications-off" message={t("forum.editHint")} />
        </TopicEditor>
      )}
    </FormLoader>
  );
}
