import { router, useLocalSearchParams } from 'expo-router';

type Options<Value> = readonly [{ value: Value }, ...{ value: Value }[]];

/** Keeps the selected option in the URL parameter `name`. The first option is the default. */
export function useTabParam<Value extends string>(
  name: string,
  options: Options<Value>,
): [Value, (value: Value) => void] {
  const param = useLocalSearchParams()[name];
  const selectedOption = options.find(({ value }) => value === param) ?? options[0];
  return [selectedOption.value, (value) => router.setParams({ [name]: value })];
}
