import type { ScreenTable } from "../navigation/routes";
import { ArticleEditorScreen } from "./ArticleEditorScreen";
import { CoachArticleScreen } from "./CoachArticleScreen";
import { CoachTabsScreen } from "./CoachTabsScreen";
import { EditCoachProfileScreen } from "./EditCoachProfileScreen";

export const coachScreens: ScreenTable = {
  CoachTabs: CoachTabsScreen,
  CoachArticle: CoachArticleScreen,
  ArticleEditor: ArticleEditorScreen,
  EditCoachProfile: EditCoachProfileScreen,
};
