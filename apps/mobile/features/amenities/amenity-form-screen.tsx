import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/components/form-loader";
import { FormScreen } from "@/components/form-screen";
import { RowGroup } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListRow } from "@/components/ui/list-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useRecordId } from "@/hooks/use-record-id";
import type { AmenityResponse, BookingResponse } from "@/lib/api/types";
import { closeScreen } from "@/lib/navigation";
import { joinDetails } from "@/lib/text-format";
import { presentToast } from "@/stores/toast-store";

import { AmenityFormFields } from "./amenity-fields";
import { type AmenityFields, amenitySchema, buildFormValues, NEW_AMENITY } from "./amenity-form";
import { useAmenityQuery, useCreateAmenityMutation, useUpdateAmenityMutation } from "./queries";

interface AmenityFormProps {
  title: string;
  amenity: AmenityFields;
  mutation: { isPending: boolean; isSuccess: boolean };
  onSubmit: (fields: AmenityFields) => void;
}

function AmenityForm({ title, amenity, mutation, onSubmit }: AmenityFormProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const form = useForm({
    resolver: zodResolver(amenitySchema),
    // A cached amenity can be replaced by a newer one after the form has opened.
    values: buildFormValues(amenity, estateTime.toIsoDate(estateTime.getNow())),
    resetOptions: { keepDirtyValues: true },
  });
  return (
    <FormScreen
      title={title}
      submitLabel={t("common.save")}
      onSubmit={form.handleSubmit(
        (fields) => onSubmit(fields),
        // The opening hours cannot take focus, and their error can be scrolled out of view.
        ({ days }) => days?.message && presentToast({ tone: "danger", message: days.message }),
      )}
      isDirty={Object.keys(form.formState.dirtyFields).length > 0}
      mutation={mutation}
    >
      <AmenityFormFields control={form.control} />
    </FormScreen>
  );
}

export function NewAmenityScreen() {
  const { t } = useTranslation();
  const amenityId = useRecordId();
  const createMutation = useCreateAmenityMutation({ onSuccess: closeScreen });
  return (
    <AmenityForm
      title={t("amenities.add")}
      amenity={NEW_AMENITY}
      mutation={createMutation}
      onSubmit={(fields) => createMutation.mutate({ id: amenityId, ...fields })}
    />
  );
}

function AmenityEditor({ amenity }: { amenity: AmenityResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const [bookingsToConfirm, setBookingsToConfirm] = useState<BookingResponse[]>([]);
  const { mutate, variables, data, isPending } = useUpdateAmenityMutation(amenity.id, {
    onSuccess: ({ isSaved, affectedBookings }) => {
      setBookingsToConfirm(isSaved ? [] : affectedBookings);
      if (!isSaved) return;
      presentToast({ tone: "success", message: t("amenities.form.saved") });
      closeScreen();
    },
  });
  const confirmedBookingIds = bookingsToConfirm.map((booking) => booking.id);

  return (
    <>
      <AmenityForm
        title={t("amenities.edit")}
        amenity={amenity}
        mutation={{ isPending, isSuccess: data?.isSaved ?? false }}
        onSubmit={mutate}
      />
      {variables && bookingsToConfirm.length > 0 && (
        <ConfirmSheet
          title={t("amenities.form.affectedTitle", { count: bookingsToConfirm.length })}
          description={t("amenities.form.affectedDescription")}
          confirmLabel={t("amenities.form.confirmCancellations")}
          closeLabel={t("discard.keepEditing")}
          isBusy={isPending}
          onConfirm={() => mutate({ ...variables, confirmedBookingIds })}
          onClose={() => setBookingsToConfirm([])}
        >
          <RowGroup>
            {bookingsToConfirm.map((booking) => (
              <ListRow
                key={booking.id}
                title={joinDetails(booking.residentName, booking.unitLabel)}
                subtitle={estateTime.formatWindow(booking.startsAt, booking.endsAt)}
              />
            ))}
          </RowGroup>
        </ConfirmSheet>
      )}
    </>
  );
}

export function EditAmenityScreen() {
  const { t } = useTranslation();
  const { amenityId } = useLocalSearchParams<{ amenityId: string }>();
  const amenityQuery = useAmenityQuery(amenityId);
  return (
    <FormLoader title={t("amenities.edit")} query={amenityQuery}>
      {(amenity) => <AmenityEditor amenity={amenity} />}
    </FormLoader>
  );
}
