import type { Candidate } from '@restaurant-list/core/candidate';
import { toNameKey } from '@restaurant-list/core/names';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { joinDetails } from '../../ui/format';
import { Row } from '../../ui/row';
import { CandidateRow } from '../imports/candidate-row';
import { SKIP_REASON_TITLES } from './skip-reason-titles';

interface PreviewRowProps {
  candidate: Candidate;
  onToggle: () => void;
  onChangeMatch: () => void;
}

/** A row that came with its own position has no match to correct, so it is compact. */
export function PreviewRow({ candidate, onToggle, onChangeMatch }: PreviewRowProps) {
  const { rawName, match, selected, row } = candidate;
  if (row?.skipReason) return <Row title={rawName} subtitle={SKIP_REASON_TITLES[row.skipReason]} />;
  if (match && row?.hasPosition) {
    return (
      <Row
        role="checkbox"
        title={match.name}
        subtitle={joinDetails(match.type, match.address || match.neighbourhood)}
        leading={<CuisineIcon cuisine={match.cuisine} />}
        isChecked={selected}
        onPress={onToggle}
      />
    );
  }
  const excerpt = joinDetails(
    match && toNameKey(match.name) !== toNameKey(rawName) && rawName,
    row?.address,
    candidate.cityHint,
    row?.note,
  );
  return (
    <CandidateRow
      candidate={{ ...candidate, excerpt }}
      onToggle={onToggle}
      onChangeMatch={onChangeMatch}
    />
  );
}
