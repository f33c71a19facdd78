import { valibotResolver } from '@hookform/resolvers/valibot';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useBlocker } from '../context/BlockerContext';
import { draftSchema } from '../rules/draft';
import type { Navigator } from '../types/navigation';
import type { PresetFields, ScheduleDraft } from '../types/schedule';
import { hasItems } from '../utils/selection';
import { usePermitted } from './usePermitted';

type Field = keyof ScheduleDraft;

export interface DraftForm {
    draft: ScheduleDraft;
    changed: boolean;
    /** The first message for any of these fields, or for any at all when none is named. */
    errorIn(...fields: Field[]): string | undefined;
    update(changes: Partial<ScheduleDraft>): void;
    /** As `update`, but keeps a name that the user typed. */
    applyPreset(fields: PresetFields): void;
    /** As `update`, but changes that need Pro open the Paywall, and are applied only if it is bought. */
    propose(changes: Partial<ScheduleDraft>): void;
}

const resolver = valibotResolver(draftSchema);

export const useDraft = (initial: ScheduleDraft): DraftForm => {
    const navigation = useNavigation<Navigator>();
    const blocker = useBlocker();
    const { watch, getValues, setValue, trigger, formState } = useForm({ defaultValues: initial, resolver });
    const { errors, isDirty } = formState;
    const awaitingPro = useRef<Partial<ScheduleDraft>>(null);

    const update = useCallback(
        (changes: Partial<ScheduleDraft>) => {
            Object.entries(changes).forEach(([field, value]) => setValue(field as Field, value, { shouldDirty: true }));
            // Some rules span fields, so the whole form is checked.
            trigger();
        },
        [setValue, trigger],
    );

    const propose = useCallback(
        (changes: Partial<ScheduleDraft>) => {
            // Only `changes` is checked, or a refund during editing would block the edits that remove Pro features.
            const feature = blocker.proNeededFor({ ...initial, ...changes });
            if (feature) {
                awaitingPro.current = changes;
                navigation.navigate('Paywall', { feature });
            } else {
                update(changes);
            }
        },
        [blocker, initial, navigation, update],
    );

    const suggestedName = useRef(initial.name);
    const applyPreset = useCallback(
        ({ name, ...window }: PresetFields) => {
            const currentName = getValues('name').trim();
            const hasTypedName = currentName !== '' && currentName !== suggestedName.current;
            suggestedName.current = name;
            update(hasTypedName ? window : { ...window, name });
        },
        [getValues, update],
    );

    // Only a new draft starts out invalid, and validating costs a render.
    useEffect(() => {
        if (!hasItems(initial)) {
            trigger();
        }
    }, [initial, trigger]);

    const permitted = usePermitted();
    const wasPermitted = useRef(permitted);
    // A revocation while the editor is open invalidates the draft's tokens.
    useEffect(() => {
        if (wasPermitted.current && !permitted && hasItems(getValues())) {
            setValue('needsRepick', true);
        }
        wasPermitted.current = permitted;
    }, [getValues, permitted, setValue]);

    useFocusEffect(
        useCallback(() => {
            if (awaitingPro.current && blocker.getSnapshot()?.pro) {
                update(awaitingPro.current);
            }
            awaitingPro.current = null;
        }, [blocker, update]),
    );

    return {
        draft: watch(),
        changed: isDirty,
        errorIn: (...fields) =>
            (fields.length > 0 ? fields.map(field => errors[field]) : Object.values(errors)).find(Boolean)?.message,
        update,
        applyPreset,
        propose,
    };
};
