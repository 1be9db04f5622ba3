import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { FilterChips } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import { PendingStaffCards } from "@/features/household-staff/pending-staff-cards";
import { usePendingStaffQuery } from "@/features/household-staff/queries";
import { TabHeader } from "@/features/shell/tab-header";
import { UnitList } from "@/features/units/unit-list";
import { flattenPages } from "@/lib/api/paging";
import { joinDetails } from "@/lib/text-format";

import { ApplicantCard } from "./applicant-card";
import { useApplicantsQuery } from "./queries";
import { UserList } from "./user-list";

const sectionSchema = z.enum(["applicants", "residents", "staff", "units"]);

export function PeopleScreen() {
  const { t } = useTranslation();
  const section = sectionSchema.catch("applicants").parse(useLocalSearchParams().section);
  const applicantsQuery = useApplicantsQuery();
  const staffQuery = usePendingStaffQuery();
  const staffCount = flattenPages(staffQuery.data).length;
  const applicantCount = (applicantsQuery.data?.pages[0]?.totalCount ?? 0) + staffCount;
  const options = sectionSchema.options.map((value) => ({
    value,
    label: joinDetails(
      t(`people.sections.${value}`),
      value === "applicants" && applicantCount > 0 && String(applicantCount),
    ),
  }));

  return (
    <Screen
      header={<TabHeader title={t("tabs.people")} />}
      toolbar={
        <FilterChips
          label={t("tabs.people")}
          options={options}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
    >
      {section === "applicants" && (
        <PagedList
          query={applicantsQuery}
          layout="cards"
          header={staffCount > 0 && <PendingStaffCards query={staffQuery} />}
          renderItem={(applicant) => <ApplicantCard key={applicant.id} applicant={applicant} />}
          emptyState={
            staffCount === 0 && (
              <EmptyState
                illustration="check"
                title={t("people.noApplicantsTitle")}
                description={t("people.noApplicantsDescription")}
                actionLabel={t("people.seeResidents")}
                onAction={() => router.setParams({ section: "residents" })}
              />
            )
          }
        />
      )}
      {(section === "residents" || section === "staff") && (
        <UserList key={section} group={section} />
      )}
      {section === "units" && <UnitList />}
    </Screen>
  );
}
