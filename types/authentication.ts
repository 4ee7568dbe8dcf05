export interface Authentication {
    /** True when the phone has a passcode, with or without biometrics. */
    hasPasscode(): Promise<boolean>;
    /** Shows the system's unlock prompt and resolves whether it succeeded. Concurrent calls share one prompt. */
    authenticate(promptMessage: string): Promise<boolean>;
}

export interface ScreenPrivacy {
    /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
    setEnabled(isEnabled: boolean): Promise<void>;
}
