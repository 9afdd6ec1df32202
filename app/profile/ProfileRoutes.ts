export interface ProfileRoutes {
  EditProfile: undefined;
  MemberProfile: { userId: string; firstName: string; showsOriginal: boolean };
}
