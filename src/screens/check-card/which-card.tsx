import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { OptionRow } from '@/components/row';
import { endOfRun } from '@/domain/cards/card-listing';
import { formatLabel, stepFile } from '@/domain/cards/file-label';
import type { Candidate, Question } from '@/domain/cards/placing';
import { counted } from '@/domain/records/wording';

import { Finding } from './finding';
import { cardName, MISSED_NEW_CARD, runName } from './wording';

function candidateName({ logs }: Candidate): string {
  const [only] = logs.length === 1 ? logs : [];
  return only ? cardName(only) : `${logs.length === 2 ? 'Both' : 'All'} of these cards`;
}

function candidateDetail({ run, fits }: Question, { takes, matches }: Candidate): string {
  if (fits) return `The list has ${matches} of its ${counted(takes, 'take')}`;
  if (takes === 0) return `Next file ${formatLabel(stepFile(endOfRun(run).last, 1))}`;
  const relabel = `Relabel its ${counted(takes, 'take')} with these names`;
  return takes > run.clips.length ? `${relabel}, which are too few. ${MISSED_NEW_CARD}` : relabel;
}

interface WhichCardProps {
  question: Question;
  /** Undefined takes the answer back. */
  onAnswer: (candidateId: string | undefined) => void;
}

export function WhichCard({ question, onAnswer }: WhichCardProps): ReactElement {
  const { run, fits, candidates, answer } = question;
  const folder = run.folder ? `In ${run.folder}. ` : '';
  const doubt = fits ? 'These names fit more than one card.' : 'No take has these names.';
  const ask = candidates.length > 0 ? `${doubt} Which card is this?` : 'No other card in the log fits them.';
  return (
    <View
      role={candidates.length > 0 ? 'radiogroup' : undefined}
      aria-label={candidates.length > 0 ? runName(run) : undefined}>
      <Card>
        <Finding mark="question" title={runName(run)} detail={folder + ask} />
        {candidates.map((candidate) => (
          <OptionRow
            key={candidate.id}
            title={candidateName(candidate)}
            detail={candidateDetail(question, candidate)}
            chosen={candidate === answer}
            onPress={() => onAnswer(candidate === answer ? undefined : candidate.id)}
          />
        ))}
      </Card>
    </View>
  );
}
