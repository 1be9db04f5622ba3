import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ManagerPaymentActions } from "@/features/payments/manager-payment-actions";
import { PaymentRow } from "@/features/payments/payment-list";
import { PayerDetails } from "@/features/payments/payment-ticket";
import { usePaymentsQuery } from "@/features/payments/queries";
import { PhotoGallery } from "@/features/photos/photo-gallery";
import type { PaymentResponse } from "@/lib/api/types";

function ReviewCard({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <PaymentRow payment={payment} />
      <View className="gap-3 p-4">
        {payment.reviewReason && (
          <Banner
            tone="info"
            icon="info-outline"
            message={t(`payments.reviewReasons.${payment.reviewReason}`)}
          />
        )}
        <PayerDetails payment={payment} />
        <PhotoGallery photoIds={payment.photoIds} />
        <ManagerPaymentActions payment={payment} />
      </View>
    </RowGroup>
  );
}

export function ReviewList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePaymentsQuery({ needsManager: true })}
      layout="cards"
      header={header}
      renderItem={(payment) => <ReviewCard key={payment.id} payment={payment} />}
      emptyState={
        <EmptyState
          illustration="check"
          title={t("billing.noReviewsTitle")}
          description={t("billing.noReviewsDescription")}
        />
      }
    />
  );
}
