export const guideMessages = ['site_report_removed'] as const;
