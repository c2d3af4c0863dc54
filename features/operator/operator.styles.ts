import { createThemedStyles } from '@/components/ui/theme';

export const SIDEBAR_WIDTH = 240;

export const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  layout: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.canvas },
  wideContent: { maxWidth: sizes.contentMaxWidth + 2 * spacing.lg },
  sidebar: { flexGrow: 0, width: SIDEBAR_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  sidebarItems: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  sidebarItem: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  selectedSidebarItem: { backgroundColor: colors.accentSoft },
  statTile: { flexGrow: 1, flexBasis: 128, gap: 0 },
  button: { flexGrow: 1, flexBasis: 120 },
  fieldGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
  timelineRow: { flexDirection: 'row', gap: spacing.md },
  timelineRail: { alignItems: 'center', paddingTop: 7, gap: spacing.xs },
  timelineDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  operatorDot: { backgroundColor: colors.accent },
  timelineLine: { flex: 1, width: 2, marginBottom: -spacing.md, backgroundColor: colors.border },
  message: { maxWidth: '85%', alignSelf: 'flex-start', gap: spacing.xs },
  driverMessage: { alignSelf: 'flex-end' },
}));
