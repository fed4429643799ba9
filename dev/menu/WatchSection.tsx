import { MenuSection, type SectionProps } from './MenuSection';

// SCAFFOLD: the feature's owner implements this.
export function WatchSection({ onClose }: SectionProps) {
  return <MenuSection title="Watch">{onClose.name ? null : null}</MenuSection>;
}
