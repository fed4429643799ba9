import { Text } from 'react-native';

import { getTint } from '@/shared/constants/colors';
import { FONTS } from '@/shared/constants/typography';
import { splitAtMatches } from '@/shared/domain/notes/searchMatches';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** The content of a `Text`, with the parts that match `terms` emphasized. */
export function HighlightedText({ text, terms }: { text: string; terms: readonly string[] }) {
  const styles = useStyles();
  return splitAtMatches(text, terms).map((span, index) =>
    span.isMatch ? (
      <Text key={index} style={styles.match}>
        {span.text}
      </Text>
    ) : (
      span.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    fontFamily: FONTS.semibold,
    color: colors.accentText,
    backgroundColor: getTint(colors.accentText),
  },
}));
