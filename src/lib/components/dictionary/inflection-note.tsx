import type { TFunction } from 'i18next';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import unzip from 'lodash/unzip';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/src/lib/api/types';
import { AppText } from '@/src/lib/components/app-text';
import { joinDetails } from '@/src/lib/i18n';
import { RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

type Morpheme = Schemas['DictionaryEntry.Morpheme'];

const AGREEMENT_ROLES = ['subject', 'directObject', 'indirectObject'] as const;
const AUXILIARY_VERBS = ['izan', 'ukan'];

interface Props {
  headword: string;
  inflection: Schemas['DictionaryEntry.Inflection'];
}

/** An affix or an irregular form, with one explanation for each of its readings. */
interface Segment {
  spelling: string;
  explanations: string[];
}

function getSpelling(morpheme: Morpheme | undefined): string {
  return morpheme?.affix ?? morpheme?.form ?? '';
}

/** Gives a suffix a non-breaking hyphen, which stays on the same line as its letters. */
function formatSpelling(spelling: string): string {
  return spelling.replace(/^-/, '\u2011');
}

/** Returns, for example, "“from the …”, plural · ablative (nondik)", and a line for each person. */
function explainMorpheme(t: TFunction, { feature, number, agreement }: Morpheme): string {
  const meaning = t(`grammar.features.${feature}.meaning`, { context: number ?? undefined });
  const numberLabel = number ? `, ${t(`grammar.numbers.${number}`)}` : '';
  const name = t(`grammar.features.${feature}.name`);
  const personLines = AGREEMENT_ROLES.flatMap((role) => {
    const person = agreement?.[role];
    return person
      ? [t(`grammar.roles.${role}.label`, { person: t(`grammar.roles.${role}.${person}`) })]
      : [];
  });
  return [joinDetails([meaning + numberLabel, name]), ...personLines].join('\n');
}

/** Merges the analyses that split the form at the same positions. */
function createSegmentations(t: TFunction, analyses: Morpheme[][]): Segment[][] {
  const groups = groupBy(analyses, (morphemes) => morphemes.map(getSpelling).join());
  return Object.values(groups).map((group) =>
    unzip(group).map((readings) => ({
      spelling: getSpelling(readings[0]),
      explanations: uniq(readings.map((morpheme) => explainMorpheme(t, morpheme))),
    })),
  );
}

interface SegmentationProps {
  form: string;
  headword: string;
  segments: Segment[];
}

/** Shows "etxera = etxe + -ra", or "noa is a form of joan" if there is no affix. */
function FormEquation({ form, headword, segments }: SegmentationProps): ReactNode {
  const { t } = useTranslation();
  const spellings = segments.map((segment) => segment.spelling);
  const [affixes, [stem = headword]] = partition(spellings, (spelling) => /^-|-$/.test(spelling));
  const [prefixes, suffixes] = partition(affixes, (affix) => affix.endsWith('-'));

  return (
    <AppText>
      <AppText variant="label">{form}</AppText>
      {affixes.length === 0
        ? ` ${t('grammar.isFormOf')} ${headword}`
        : [...prefixes, stem, ...suffixes].map((part, index) => (
            <Fragment key={index}>
              {index === 0 ? ' = ' : ' + '}
              <AppText variant={part === stem ? 'body' : 'label'}>{formatSpelling(part)}</AppText>
            </Fragment>
          ))}
    </AppText>
  );
}

function Segmentation(props: SegmentationProps): ReactNode {
  const { t } = useTranslation();
  const { segments } = props;

  return (
    <View style={styles.segmentation}>
      <FormEquation {...props} />
      {segments.map(({ spelling, explanations }, index) => (
        <AppText key={index} variant="caption" color="textMuted">
          {segments.length > 1 && (
            <AppText variant="captionLabel">{`${formatSpelling(spelling)}  `}</AppText>
          )}
          {explanations.join(`\n${t('grammar.or')} `)}
        </AppText>
      ))}
    </View>
  );
}

export function InflectionNote({ headword, inflection }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  // A newer server can send a feature for which this release has no strings.
  const analyses = inflection.analyses
    .map((analysis) => analysis.morphemes)
    .filter((morphemes) =>
      morphemes.every(({ feature }) => i18n.exists(`grammar.features.${feature}.name`)),
    );
  const segmentations = analyses.length > 0 ? createSegmentations(t, analyses) : [[]];
  const isFiniteVerb = analyses.some(([morpheme]) => morpheme?.agreement);

  return (
    <View accessible style={[styles.note, { backgroundColor: colors.surfaceMuted }]}>
      {segmentations.map((segments, index) => (
        <Segmentation key={index} form={inflection.form} headword={headword} segments={segments} />
      ))}
      {isFiniteVerb && AUXILIARY_VERBS.includes(headword) && (
        <AppText variant="caption" color="textMuted">
          {t('grammar.auxiliaryNote')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
  },
  segmentation: { gap: SPACING.xs },
});
