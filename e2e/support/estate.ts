import { randomInt, randomUUID } from "node:crypto";

import type {
  CreateUserRequest,
  CurrentUserResponse,
  SessionResponse,
  UnitResponse,
  UserResponse,
} from "@/lib/api/types";

import { type Account, ApiClient, createAccount, devApi, readSignInCode } from "./api";

export function generatePhone(): string {
  return `+234806${randomInt(1_000_000, 10_000_000)}`;
}

/** Signs in with a new phone number, without registering. */
export async function createUnregisteredSession(identifier = generatePhone()): Promise<ApiClient> {
  await devApi.post("/auth/request-code", { identifier });
  const body = { identifier, code: await readSignInCode(identifier), deviceId: randomUUID() };
  return new ApiClient((await devApi.post<SessionResponse>("/auth/verify", body)).token);
}

/** An estate that starts with only a manager, so that tests share no data. */
export class TestEstate {
  private constructor(
    readonly name: string,
    readonly manager: Account,
  ) {}

  static async create(name = `Estate ${randomUUID().slice(0, 8)}`): Promise<TestEstate> {
    const body = { name, currency: "NGN", timezone: "Africa/Lagos", country: "NG" };
    const { managerId } = await devApi.post<{ managerId: string }>("/dev/estates", body);
    return new TestEstate(name, await createAccount(managerId));
  }

  addUnit(label: string): Promise<UnitResponse> {
    return this.manager.api.post("/units", { id: randomUUID(), label });
  }

  async addUser(fields: Omit<CreateUserRequest, "id" | "phone">): Promise<Account> {
    const user = await this.manager.api.post<UserResponse>("/users", {
      id: randomUUID(),
      phone: generatePhone(),
      ...fields,
    });
    return createAccount(user.id);
  }

  /** Adds a resident in a new unit. */
  async addResident(name = "Ada Okafor", unitLabel = "B12"): Promise<Account> {
    return this.addUser({ role: "resident", name, unitId: (await this.addUnit(unitLabel)).id });
  }

  addGuard(name = "Musa Ibrahim"): Promise<Account> {
    return this.addUser({ role: "guard", name });
  }

  async addApplicant(name = "Bola Adebayo"): Promise<Account> {
    const phone = generatePhone();
    const api = await createUnregisteredSession(phone);
    const body = {
      estateId: this.manager.user.estateId,
      role: "resident",
      name,
      phone,
      unitLabel: "B12",
    };
    return { api, user: await api.post<CurrentUserResponse>("/auth/register", body) };
  }
}
