import {roundDecimal} from '../../src/domain/units/decimal';

/** Prints `value` on one line, with numbers rounded to four decimals. */
export function printJson(value: object): void {
  console.log(
    JSON.stringify(value, (_key, field: unknown) =>
      typeof field === 'number' ? roundDecimal(field, 4) : field,
    ),
  );
}
