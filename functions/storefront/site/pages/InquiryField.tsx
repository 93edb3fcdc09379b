import type {ReactNode} from 'react';
import type {TextFieldName} from '../inquiryForm';
import type {InquiryFormProps} from './InquiryLines';

interface ControlProps {
  id: string;
  name: string;
  defaultValue: string;
  required: boolean;
  autoFocus: boolean;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface InquiryFieldProps extends InquiryFormProps {
  name: TextFieldName;
  hint?: string;
  isOptional?: boolean;
  children: (controlProps: ControlProps) => ReactNode;
}

/** A label above its control, and the control's error or hint below. */
export function InquiryField({
  site: {texts},
  form,
  errors,
  name,
  hint,
  isOptional = false,
  children,
}: InquiryFieldProps): ReactNode {
  const error = errors.get(name);
  const description = error ?? hint;
  const descriptionId = `${name}-description`;
  return (
    <div className="field">
      <label htmlFor={name}>
        {texts.fields[name]} {isOptional && <span className="hint">{texts.optional}</span>}
      </label>
      {children({
        id: name,
        name,
        defaultValue: form.values[name],
        required: !isOptional,
        // Browsers scroll to the first such field, which on a phone is far below the notice.
        autoFocus: error !== undefined,
        'aria-invalid': error !== undefined,
        'aria-describedby': description && descriptionId,
      })}
      {description && (
        <p id={descriptionId} className={error ? 'error' : 'hint'}>
          {description}
        </p>
      )}
    </div>
  );
}
