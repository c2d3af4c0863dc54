import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.lg },
  ownRow: { alignItems: 'flex-end' },
  peerRow: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  ownBubble: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  peerBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  unsentBubble: { borderColor: colors.chip, backgroundColor: colors.chip },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  quickReplies: { flexGrow: 0, marginHorizontal: -spacing.lg },
  quickRepliesContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  sendButton: { marginTop: spacing.xs },
  chatBar: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  unreadChatBar: { backgroundColor: colors.accentSoft },
}));
