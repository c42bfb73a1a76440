export { ActionMenu, ActionMenuItem } from './ActionMenu.jsx';
export { Avatar, PlayerLabel } from './Avatar.jsx';
export { Badge, TournamentStateBadge } from './Badge.jsx';
export { Banner, ErrorBanner } from './Banner.jsx';
export { CenteredPage } from './CenteredPage.jsx';
export { ChartTooltip } from './ChartTooltip.jsx';
export { ChoiceCardGroup, ChoiceCards } from './ChoiceCards.jsx';
export { DialogActions } from './DialogActions.jsx';
export { EmptyState, ErrorState } from './EmptyState.jsx';
export {
  requestConfirmation,
  requestDiscardConfirmation,
  showError,
  showOutcome,
  showSuccess,
} from './feedback.jsx';
export { FormActions } from './FormActions.jsx';
export { FormField } from './FormField.jsx';
export { Icon } from './Icon.jsx';
export { LegalLinks } from './LegalLinks.jsx';
export { LoadMoreButton } from './LoadMoreButton.jsx';
export { Logo, Wordmark } from './Logo.jsx';
export { MessagePage, PendingQueryPage } from './MessagePage.jsx';
export { NotFoundState } from './NotFoundState.jsx';
export { AmountField, AmountInput, NumberField, NumberTextInput } from './NumberField.jsx';
export { OfflineBar } from './OfflineBar.jsx';
export { PagedItems } from './PagedItems.jsx';
export { PageHeader } from './PageHeader.jsx';
export { Panel } from './Panel.jsx';
export { PlayerPicker } from './PlayerPicker.jsx';
export { PokerChip } from './PokerChip.jsx';
export { QueryState, SkeletonRows } from './QueryState.jsx';
export { SearchInput } from './SearchInput.jsx';
export { CURRENCY_OPTIONS, listLeagueOptions } from './selectOptions.js';
export { StatTile } from './StatTile.jsx';
export { StatTileRow } from './StatTileRow.jsx';
export { useNumberInput } from './useNumberInput.js';
export { useUnsavedChangesGuard } from './useUnsavedChangesGuard.js';
