import { StyleSheet, type TextStyle } from 'react-native';

const styles = new Map<string, object>();

/**
 * A style of one token, such as a colour or a gap, registered once and then shared. In a browser
 * that makes it a CSS class, which costs far less to render than an inline style.
 */
export function tokenStyle<Name extends keyof TextStyle>(
  name: Name,
  value: TextStyle[Name],
): Pick<TextStyle, Name> | undefined {
  if (value === undefined) return undefined;
  const key = `${name} ${String(value)}`;
  if (!styles.has(key)) styles.set(key, StyleSheet.create({ token: { [name]: value } }).token);
  return styles.get(key) as Pick<TextStyle, Name>;
}
