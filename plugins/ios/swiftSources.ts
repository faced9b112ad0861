import { systemIntegration } from '../../src/i18n/messages/systemIntegration';
import { LINK_PREFIX } from '../../src/routes/paths';
import { SYSTEM_ACTIONS } from '../../src/routes/systemActions';
import { createTypeName } from '../createTypeName';
import { listPhrases } from './stringTables';

// Xcode extracts App Intents from literals at compile time, so Swift cannot iterate over a list.

const { action: labels, native } = systemIntegration.en;

/** A control can open the app only if both the app and the extension compile its intent. */
export function createIntentSource(): string {
  return `import AppIntents
import Foundation

enum SystemAction: String, AppEnum {
${SYSTEM_ACTIONS.map(({ name }) => `  case ${name}`).join('\n')}

  static let typeDisplayRepresentation: TypeDisplayRepresentation = "${native.intentParameter}"
  static let caseDisplayRepresentations: [SystemAction: DisplayRepresentation] = [
${SYSTEM_ACTIONS.map(({ name }) => `    .${name}: "${labels[name]}",`).join('\n')}
  ]
}

struct OpenActionIntent: OpenIntent {
  static let title: LocalizedStringResource = "${native.intentTitle}"

  @Parameter(title: "${native.intentParameter}")
  var target: SystemAction

  init() {}

  init(target: SystemAction) {
    self.target = target
  }

  // This runs in the app's process, where SystemLinkSubscriber observes the notification.
  @MainActor
  func perform() async throws -> some IntentResult {
    let url = "${LINK_PREFIX}" + target.rawValue
    NotificationCenter.default.post(name: Notification.Name("XingyuanOpenLink"), object: url)
    return .result()
  }
}
`;
}

export function createAppShortcutsSource(): string {
  const shortcuts = SYSTEM_ACTIONS.map(({ name, sfSymbol }) => {
    const phrases = listPhrases(name, 'en', '\\(.applicationName)').map((phrase) => `"${phrase}"`);
    return `    AppShortcut(
      intent: OpenActionIntent(target: .${name}),
      phrases: [${phrases.join(', ')}],
      shortTitle: "${labels[name]}",
      systemImageName: "${sfSymbol}"
    )`;
  });
  return `import AppIntents

struct ActionShortcuts: AppShortcutsProvider {
  static var appShortcuts: [AppShortcut] {
${shortcuts.join('\n')}
  }
}
`;
}

export function createControlsSource(): string {
  const controls = SYSTEM_ACTIONS.map(
    ({ name, sfSymbol }) => `@available(iOS 18.0, *)
struct ${createTypeName(name, 'Control')}: ControlWidget {
  var body: some ControlWidgetConfiguration {
    StaticControlConfiguration(kind: "control.${name}") {
      ControlWidgetButton(action: OpenActionIntent(target: .${name})) {
        Label("${labels[name]}", systemImage: "${sfSymbol}")
      }
    }
    .displayName("${labels[name]}")
  }
}
`,
  );
  return `import AppIntents
import SwiftUI
import WidgetKit

${controls.join('\n')}
@available(iOS 18.0, *)
struct ActionControls: WidgetBundle {
  var body: some Widget {
${SYSTEM_ACTIONS.map(({ name }) => `    ${createTypeName(name, 'Control')}()`).join('\n')}
  }
}
`;
}

/** Adds the controls to `bundleSource`, the widget bundle that expo-widgets generates. */
export function addControlsToBundle(bundleSource: string): string {
  const anchor = 'WidgetLiveActivity()';
  if (!bundleSource.includes(anchor)) throw new Error(`bundleSource does not contain "${anchor}"`);
  return bundleSource.replace(
    anchor,
    `${anchor}
    if #available(iOS 18.0, *) {
      ActionControls().body
    }`,
  );
}
