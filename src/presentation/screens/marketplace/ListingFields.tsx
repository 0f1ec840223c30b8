import {
  LISTING_LIMITS,
  type ListingCondition,
  type ListingInput,
  type ListingType,
} from '../../../domain/listing';
import {
  formatPrice,
  getCurrencySymbol,
  getMinorDigitCount,
  parsePrice,
} from '../../../domain/price';
import type { Option } from '../../components/Chips';
import { Field } from '../../components/forms/Field';
import { TextField } from '../../components/forms/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Form } from '../../hooks/useForm';

const TYPE_OPTIONS: Option<ListingType>[] = [
  { value: 'sell', label: 'Sell' },
  { value: 'trade', label: 'Trade' },
  { value: 'free', label: 'Free' },
];

const CONDITION_OPTIONS: Option<ListingCondition>[] = [
  { value: 'new', label: 'New' },
  { value: 'good', label: 'Good' },
  { value: 'fair', label: 'Fair' },
];

const FIELDS_AFTER_TITLE = { sell: 'price', trade: 'tradeWish', free: 'description' } as const;

interface ListingFieldsProps {
  form: Form<ListingInput>;
  currency: string;
}

function PriceField({ form, currency }: ListingFieldsProps) {
  const priceMinor = parsePrice(form.values.price, currency);
  return (
    <TextField
      {...form.getFieldProps('price')}
      label="Price"
      prefix={getCurrencySymbol(currency)}
      inputMode={getMinorDigitCount(currency) === 0 ? 'numeric' : 'decimal'}
      // The number pad on iOS has no return key unless one is named.
      returnKeyType="done"
      hint={
        priceMinor === null ? undefined : `Neighbors will see ${formatPrice(priceMinor, currency)}`
      }
    />
  );
}

export function ListingFields({ form, currency }: ListingFieldsProps) {
  const { photoUris, type, condition } = form.values;
  return (
    <>
      <PhotoField
        {...form.getErrorProps('photoUris')}
        hasCover
        uris={photoUris}
        maxCount={LISTING_LIMITS.maxPhotoCount}
        onChange={uris => form.setValue('photoUris', uris)}
      />
      <TextField
        {...form.getFieldProps('title')}
        label="Title"
        placeholder="What is it?"
        lengthLimit={LISTING_LIMITS.maxTitleLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField(FIELDS_AFTER_TITLE[type])}
      />
      <Field label="Type">
        <SegmentedControl
          options={TYPE_OPTIONS}
          value={type}
          onChange={value => form.setValue('type', value)}
        />
      </Field>
      {type === 'sell' && <PriceField form={form} currency={currency} />}
      {type === 'trade' && (
        <TextField
          {...form.getFieldProps('tradeWish')}
          label="Wanted in return"
          placeholder="A desk lamp, board games…"
          lengthLimit={LISTING_LIMITS.maxTradeWishLength}
          returnKeyType="done"
        />
      )}
      <Field label="Condition">
        <SegmentedControl
          options={CONDITION_OPTIONS}
          value={condition}
          onChange={value => form.setValue('condition', value)}
        />
      </Field>
      <TextField
        {...form.getFieldProps('description')}
        label="Description"
        annotation="Optional"
        placeholder="Size, age, anything a neighbor should know"
        lengthLimit={LISTING_LIMITS.maxDescriptionLength}
        multiline
      />
    </>
  );
}
