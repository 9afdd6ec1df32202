/** `coaches/{userId}` */
export interface Coach {
  id: string;
  isListed: boolean;
}

/** `articles/{articleId}` */
export interface Article {
  id: string;
  coachId: string;
  isListed: boolean;
}
