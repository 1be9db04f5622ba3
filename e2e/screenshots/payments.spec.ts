import type { PaymentPage } from "@/lib/api/types";

import { fillField } from "../support/actions";
import { type Account, devApi } from "../support/api";
import { addChargedResident, findUnpaidCharge, startCheckout } from "../support/billing";
import { TestEstate } from "../support/estate";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getResident = selectSeedUser("ada");
const getManager = selectSeedUser("ngozi");

/** A checkout changes its charge, so it gets an estate of its own. */
async function createPayer(): Promise<Account> {
  return addChargedResident(await TestEstate.create("Cedar Court"));
}

async function getLatestPaymentPath({ api }: Account): Promise<string> {
  return `/payments/${(await api.get<PaymentPage>("/payments")).items[0]?.id}`;
}

async function getChargePath(manager: Account): Promise<string> {
  return `/charges/${(await findUnpaidCharge(manager)).id}`;
}

captureScreen({ name: "resident/payments", getUser: getResident, path: "/payments" });
captureScreen({
  name: "resident/payment-history",
  getUser: getResident,
  path: "/payments?section=history",
});
captureScreen({
  name: "resident/payment-pending",
  getUser: selectSeedUser("kunle"),
  path: "/payments",
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/payment-receipt",
  getUser: getResident,
  path: getLatestPaymentPath,
  states: DETAIL_STATES,
});
captureScreen({
  name: "resident/payment-transfer",
  getUser: getResident,
  path: async (resident) => `/transfers/new?chargeId=${(await findUnpaidCharge(resident)).id}`,
  states: DETAIL_STATES,
});
captureScreen({
  name: "resident/payment-transfer-charge",
  getUser: getResident,
  path: "/payments",
  interact: openSheetWith(/^Pay by bank transfer/),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/payment-checkout",
  getUser: createPayer,
  path: async (payer) => `/checkout/${(await startCheckout(payer)).id}`,
  states: STATIC_STATES,
});
for (const status of ["processing", "failed"]) {
  captureScreen({
    name: `resident/payment-${status}`,
    getUser: createPayer,
    path: async (payer) => {
      const { id, reference } = await startCheckout(payer);
      await devApi.post(`/dev/payments/${reference}`, { status });
      await payer.api.post(`/payments/${id}/abandon`);
      return `/payments/${id}`;
    },
    states: STATIC_STATES,
  });
}

for (const section of ["debtors", "review", "batches"]) {
  captureScreen({
    name: `manager/billing-${section}`,
    getUser: getManager,
    path: `/billing?section=${section}`,
  });
}

for (const route of ["debtors", "charge-schedules", "estate-payments"])
  captureScreen({ name: `manager/${route}`, getUser: getManager, path: `/${route}` });

const MANAGER_DETAIL_PATHS = {
  "billing-charge": getChargePath,
  "billing-payment": getLatestPaymentPath,
  "billing-batch": async (manager: Account) =>
    `/charge-batches/${(await findUnpaidCharge(manager)).batchId}`,
  "billing-statement": async (manager: Account) =>
    `/statements/${(await findUnpaidCharge(manager)).householdId}`,
  "estate-settings": "/estate-settings/edit",
};
for (const [name, path] of Object.entries(MANAGER_DETAIL_PATHS))
  captureScreen({ name: `manager/${name}`, getUser: getManager, path, states: DETAIL_STATES });

const MANAGER_FORM = { getUser: getManager, states: STATIC_STATES };
captureScreen({ ...MANAGER_FORM, name: "manager/billing-form", path: "/charge-batches/new" });
captureScreen({
  ...MANAGER_FORM,
  name: "manager/billing-confirmation",
  path: "/charge-batches/new",
  interact: async (page) => {
    await fillField(page, "What it's for", "Borehole repair levy");
    await fillField(page, "Amount per unit (NGN)", "15,000");
    await openSheetWith("Continue")(page);
  },
});
captureScreen({
  ...MANAGER_FORM,
  name: "manager/billing-record-payment",
  path: getChargePath,
  interact: openSheetWith("Record payment"),
});
captureScreen({
  ...MANAGER_FORM,
  name: "manager/billing-export",
  path: "/billing",
  interact: openSheetWith("Export"),
});
captureScreen({
  ...MANAGER_FORM,
  name: "manager/billing-menu",
  path: "/billing",
  interact: openSheetWith("More in billing"),
});
