import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../seed/test-logins';

export function TestLoginTable(): ReactElement {
  return (
    <fieldset className="control-group">
      <legend>Test logins: username and password</legend>
      <table>
        <tbody>
          {TEST_LOGINS.map(({ username, password, description }) => (
            <tr key={username}>
              <td>
                <code>{username}</code>
              </td>
              <td>
                <code>{password}</code>
              </td>
              <td>{description}</td>
            </tr>
          ))}
        </tbody>
      </table>
      <p>Password reset codes appear in the output of npm run dev.</p>
    </fieldset>
  );
}
