import { MenuSection, type SectionProps } from './MenuSection';

// SCAFFOLD: the feature's owner implements this.
export function LocationSection({ onClose }: SectionProps) {
  return <MenuSection title="Location">{onClose.name ? null : null}</MenuSection>;
}
