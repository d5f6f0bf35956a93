import { useMemo, type ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { useTheme } from 'styled-components/native';

import type { AppTheme } from '../../constants/theme';

const wordsOnly = (node: ASTNode, children: ReactNode) => <Text key={node.key}>{children}</Text>;

// An AI wrote it, so it loads no image and opens no link. The parser leaves HTML as text.
const INERT_RULES: RenderRules = { image: () => null, link: wordsOnly, blocklink: wordsOnly };

// A browser's keyboard needs it to scroll. TalkBack would read all the paragraphs as one.
const TAB_STOP = Platform.select({ web: 0 as const });

export const Prose = ({ markdown }: { markdown: string }) => {
  const theme = useTheme();
  const styles = useMemo(() => proseStyles(theme), [theme]);
  return (
    <View tabIndex={TAB_STOP}>
      <Markdown rules={INERT_RULES} style={styles}>
        {markdown}
      </Markdown>
    </View>
  );
};

const proseStyles = ({ type, colors }: AppTheme) => {
  const { fontSize, lineHeight, ...strongFace } = type.heading;
  const heading = { ...type.heading, marginTop: 14 };
  const inset = { backgroundColor: colors.field, borderColor: colors.rule };
  return {
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
    body: { ...type.reading, lineHeight: 26, color: colors.text },
    paragraph: { marginTop: 6, marginBottom: 6 },
    strong: { fontWeight: 'normal' as const, ...strongFace },
    hr: { backgroundColor: colors.rule, marginVertical: 12 },
    blockquote: { ...inset, borderColor: colors.primary },
    code_inline: { ...inset, padding: 0 },
    code_block: inset,
    fence: inset,
  };
};
