import { randomUUID } from 'node:crypto';
import type { Choice, OptionGroup } from '@freguesia/core/api/catalog';
import type { ChoiceInput, OptionGroupInput } from '@freguesia/core/api/catalog-inputs';
import { requireFound } from '../http/errors';

/** Maps each input that has an id to the stored entry with that id, or throws 404. */
function matchById<Input extends { id?: string }, Stored extends { id: string }>(
  inputs: readonly Input[],
  stored: readonly Stored[],
  resourceName: string,
): Map<Input, Stored> {
  const storedById = new Map(stored.map((entry) => [entry.id, entry]));
  const matches = new Map<Input, Stored>();
  for (const input of inputs) {
    if (input.id) matches.set(input, requireFound(storedById.get(input.id), resourceName));
  }
  return matches;
}

/** Adds to `matches` each unmatched input that shares its name with an unmatched stored entry. */
function addNameMatches<Input extends { name: string }, Stored extends { name: string }>(
  matches: Map<Input, Stored>,
  inputs: readonly Input[],
  stored: readonly Stored[],
): void {
  const matchedEntries = new Set(matches.values());
  for (const input of inputs) {
    if (matches.has(input)) continue;
    const match = stored.find((entry) => entry.name === input.name && !matchedEntries.has(entry));
    if (!match) continue;
    matches.set(input, match);
    matchedEntries.add(match);
  }
}

/**
 * Returns the groups that `inputs` describe. Carts and reorders refer to choices by id, so a stored
 * choice keeps its id when it is matched by id, else by name in its group, else by name in the item.
 */
export function mergeOptionGroups(
  itemId: string,
  storedGroups: readonly OptionGroup[],
  inputs: readonly OptionGroupInput[],
): OptionGroup[] {
  const groupMatches = matchById(inputs, storedGroups, 'Option group');
  addNameMatches(groupMatches, inputs, storedGroups);

  const choiceInputs = inputs.flatMap((group) => group.choices);
  const storedChoices = storedGroups.flatMap((group) => group.choices);
  const choiceMatches = matchById(choiceInputs, storedChoices, 'Choice');
  for (const [input, stored] of groupMatches) addNameMatches(choiceMatches, input.choices, stored.choices);
  addNameMatches(choiceMatches, choiceInputs, storedChoices);

  function mergeChoice(input: ChoiceInput): Choice {
    const stored = choiceMatches.get(input);
    return {
      ...input,
      id: stored?.id ?? randomUUID(),
      available: input.available ?? stored?.available ?? true,
    };
  }
  return inputs.map((input) => ({
    ...input,
    id: groupMatches.get(input)?.id ?? randomUUID(),
    itemId,
    choices: input.choices.map(mergeChoice),
  }));
}
