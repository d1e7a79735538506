import { zodResolver } from '@hookform/resolvers/zod';
import { addressInputSchema, type Address, type PostalArea } from '@surimono/contracts/addresses';
import { parsePostalCode } from '@surimono/contracts/inputNormalization';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { usePostalLookupMutation } from '@/queries/addresses';

const EMPTY_FIELDS = { name: '', postalCode: '', line1: '', phone: '' };

/** The state of an address form whose postal code fills in the prefecture, city and town. */
export function useAddressForm(address: Address | undefined) {
  const lookup = usePostalLookupMutation();
  const filledLineRef = useRef('');
  const form = useForm({
    defaultValues: { ...EMPTY_FIELDS, ...address, line2: address?.line2 ?? '' },
    resolver: zodResolver(
      addressInputSchema.refine(({ line1, line2 }) => line1 !== filledLineRef.current || line2, {
        path: ['line1'],
        message: 'Expected a block and house number after the town',
      }),
    ),
  });

  function fillArea({ prefecture, city, town }: PostalArea) {
    form.setValue('prefecture', prefecture, { shouldValidate: true });
    // Only text that an earlier lookup filled in is replaced; what the member typed after it stays.
    const line1 = form.getValues('line1');
    if (line1 === '' || (filledLineRef.current && line1.startsWith(filledLineRef.current))) {
      form.setValue('line1', city + town + line1.slice(filledLineRef.current.length));
      filledLineRef.current = city + town;
    }
  }

  function lookUpPostalCode(text: string) {
    const postalCode = parsePostalCode(text);
    if (postalCode) {
      lookup.mutate(postalCode, {
        onSuccess: ([area, ...otherAreas]) => area && otherAreas.length === 0 && fillArea(area),
      });
    } else {
      lookup.reset();
    }
  }

  return {
    form,
    lookUpPostalCode,
    fillArea,
    /** The towns to choose from when the postal code covers several. */
    candidateAreas: lookup.data && lookup.data.length > 1 ? lookup.data : [],
    hasLookupFailed: lookup.isError || lookup.data?.length === 0,
  };
}
