import type { QuestionName } from "./questions/profileQuestions";

export interface ProfileRoutes {
  EditProfile: undefined;
  EditProfileAnswer: { questionName: QuestionName };
  MemberProfile: { userId: string; firstName: string; showsOriginal: boolean };
}
