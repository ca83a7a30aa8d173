import type { Api, Organisation, User } from "@/api/generated";

export interface Profile {
  user: User;
  organisation: Organisation;
}

export async function fetchProfile(api: Api, headers?: Record<string, string>): Promise<Profile> {
  const [user, organisation] = await Promise.all([
    api.getCurrentUser({ headers }),
    api.getOrganisation({ headers }),
  ]);
  return { user: user.data, organisation: organisation.data };
}
