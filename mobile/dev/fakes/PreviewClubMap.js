export const PreviewClubMap = null;
