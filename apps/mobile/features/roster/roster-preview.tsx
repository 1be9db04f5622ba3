import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconBadge } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Card, RowGroup } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { ListRow } from "@/components/ui/list-row";
import { GroupTitle } from "@/components/ui/section-title";
import { StatTile } from "@/components/ui/stat-tile";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useMoney } from "@/hooks/use-money";
import type { RosterImportResponse, RosterRowError, RosterRowWarning } from "@/lib/api/types";

interface RosterPreviewProps {
  fileName: string;
  preview: RosterImportResponse;
  /** The import's options, shown under the counts. */
  children: ReactNode;
}

function PreviewSummary({ fileName, preview, children }: RosterPreviewProps) {
  const { t } = useTranslation();
  const { rowErrors, rowWarnings, existingResidentCount } = preview;
  return (
    <View className="gap-3 px-5 pb-3">
      <View className="flex-row gap-3">
        <StatTile label={t("roster.newUnits")} value={String(preview.unitCount)} icon="home" />
        <StatTile
          label={t("roster.newResidents")}
          value={String(preview.residentCount)}
          icon="people"
        />
      </View>
      {rowErrors.length > 0 ? (
        <Banner
          tone="danger"
          icon="error-outline"
          message={t("roster.errorCount", { count: rowErrors.length })}
        />
      ) : (
        <Banner tone="success" icon="check-circle-outline" message={t("roster.noErrors")} />
      )}
      {rowWarnings.length > 0 && (
        <Banner
          tone="warning"
          icon="warning-amber"
          message={t("roster.warningCount", { count: rowWarnings.length })}
        />
      )}
      {existingResidentCount > 0 && (
        <Banner
          tone="info"
          icon="info-outline"
          message={t("roster.existingCount", { count: existingResidentCount })}
        />
      )}
      {children}
      <Card>
        <Text variant="rowTitle">{t("roster.columnsIn", { fileName })}</Text>
        {preview.columns.map(({ header, field }, index) => (
          <DetailRow
            key={index}
            label={header}
            value={
              field ? (
                t(`roster.fields.${field}`)
              ) : (
                <StatusPill label={t("roster.ignored")} tone="neutral" />
              )
            }
          />
        ))}
      </Card>
    </View>
  );
}

function FindingRow({ finding }: { finding: RosterRowError | RosterRowWarning }) {
  const { t } = useTranslation();
  const money = useMoney();
  const title = t("roster.row", { number: finding.rowNumber });
  if ("unitLabel" in finding) {
    const amount = money.formatAmount(finding.vacancyAmountMinor);
    return (
      <ListRow
        leading={<IconBadge icon="warning-amber" tone="warning" />}
        title={title}
        subtitle={t(`roster.rowWarnings.${finding.code}`, { ...finding, amount })}
      />
    );
  }
  return (
    <ListRow
      leading={<IconBadge icon="error-outline" tone="danger" />}
      title={title}
      subtitle={t(`roster.rowErrors.${finding.code}`, finding)}
    />
  );
}

export function RosterPreview({ preview, ...summaryProps }: RosterPreviewProps) {
  const { t } = useTranslation();
  return (
    <FlashList
      data={[...preview.rowErrors, ...preview.rowWarnings]}
      ListHeaderComponent={<PreviewSummary preview={preview} {...summaryProps} />}
      renderItem={({ item }) => (
        <View className="gap-3 px-5 pb-2">
          {item === preview.rowErrors[0] && <GroupTitle title={t("roster.errorsTitle")} />}
          {item === preview.rowWarnings[0] && <GroupTitle title={t("roster.warningsTitle")} />}
          <RowGroup>
            <FindingRow finding={item} />
          </RowGroup>
        </View>
      )}
    />
  );
}
