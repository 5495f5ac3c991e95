import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  noShrink: { flexShrink: 0 },
  inert: { pointerEvents: 'none' },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  /** Children share a line, and wrap when their text is too large for that. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  grow: { flexGrow: 1 },
  form: { padding: spacing.lg, gap: spacing.lg },
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  floatingCard: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.floating },
  /** Covers the parent and passes through every touch that no child takes. */
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
