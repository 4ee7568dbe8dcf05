@import 'tailwindcss' source(none);
@import 'uniwind';
@import 'heroui-native/styles';

@source './app';
@source './components';
@source './native';
@source './providers';
@source './dev/standIns';

@theme static {
    --font-normal: 'Figtree_400Regular';
    --font-medium: 'Figtree_500Medium';
    --font-semibold: 'Figtree_600SemiBold';
    --font-bold: 'Figtree_700Bold';

    --text-xs: 13px;
    --text-xs--line-height: calc(17 / 13);
    --text-sm: 14px;
    --text-sm--line-height: calc(19 / 14);
    --text-base: 16px;
    --text-base--line-height: calc(22 / 16);
    --text-lg: 17px;
    --text-lg--line-height: calc(22 / 17);
    --text-2xl: 24px;
    --text-2xl--line-height: calc(30 / 24);
    --text-3xl: 32px;
    --text-3xl--line-height: calc(38 / 32);

    --radius-card: 20px;
    --field-border-width: 1px;
}

@theme inline static {
    --color-outline: var(--outline);
    --color-agenda: var(--agenda);
    --color-agenda-foreground: var(--agenda-foreground);
    --color-agenda-muted: var(--agenda-muted);
    --color-accent-tint: var(--accent-tint);
    --color-danger-tint: var(--danger-tint);
    --color-warning-tint: var(--warning-tint);
    --color-success-tint: var(--success-tint);
    --color-violet: var(--violet);
    --color-violet-tint: var(--violet-tint);
    --color-teal: var(--teal);
    --color-teal-tint: var(--teal-tint);
    --color-rose: var(--rose);
    --color-rose-tint: var(--rose-tint);
}

/* Uniwind requires each theme to define every variable, so the contrast themes also list HeroUI's. */
@layer theme {
    :root {
        @variant light {
            --background: #f4f6f9;
            --surface: #ffffff;
            --surface-secondary: #ebeff4;
            --separator: #dde3ea;
            --field-border: #7c8896;
            --outline: #00000000;
            --foreground: #17202b;
            --muted: #55616f;
            --accent-foreground: #ffffff;
            --agenda: #12477f;
            --agenda-foreground: #ffffff;
            --agenda-muted: #d5e7fb;
            --accent: #1565b8;
            --accent-tint: #e3f0fd;
            --danger: #b42330;
            --danger-tint: #fdebec;
            --warning: #8a4b00;
            --warning-tint: #fff1db;
            --success: #1b6e45;
            --success-tint: #e2f5ea;
            --violet: #6741c4;
            --violet-tint: #efeafd;
            --teal: #0b6b75;
            --teal-tint: #dff4f6;
            --rose: #ad2a62;
            --rose-tint: #fce9f1;

            --overlay: var(--surface);
            --backdrop: #0b162299;
            --default: var(--surface-secondary);
            --default-foreground: var(--foreground);
            --danger-foreground: var(--accent-foreground);
            --field-background: var(--surface);
            --field-foreground: var(--foreground);
            --border: var(--field-border);
        }

        @variant dark {
            --background: #121417;
            --surface: #1e2127;
            --surface-secondary: #2a2e36;
            --separator: #343944;
            --field-border: #7d8794;
            --outline: #00000000;
            --foreground: #f1f3f5;
            --muted: #a9b2be;
            --accent-foreground: #0b1622;
            --agenda: #16395f;
            --agenda-foreground: #ffffff;
            --agenda-muted: #d5e7fb;
            --accent: #74b9fa;
            --accent-tint: #172c42;
            --danger: #ff9a9f;
            --danger-tint: #3d1d21;
            --warning: #ffc470;
            --warning-tint: #3a2a10;
            --success: #7adba6;
            --success-tint: #14301f;
            --violet: #bfa9ff;
            --violet-tint: #2a2247;
            --teal: #72d7e2;
            --teal-tint: #112f33;
            --rose: #ff9cc4;
            --rose-tint: #3b1b2a;

            --overlay: var(--surface);
            --backdrop: #000000b3;
            --default: var(--surface-secondary);
            --default-foreground: var(--foreground);
            --danger-foreground: var(--accent-foreground);
            --field-background: var(--surface);
            --field-foreground: var(--foreground);
            --border: var(--field-border);
        }

        @variant light-contrast {
            --background: #ffffff;
            --surface: #ffffff;
            --surface-secondary: #eef1f5;
            --separator: #55616f;
            --field-border: #17202b;
            --outline: #17202b;
            --foreground: #000000;
            --muted: #2f3945;
            --accent-foreground: #ffffff;
            --agenda: #0a2f57;
            --agenda-foreground: #ffffff;
            --agenda-muted: #ffffff;
            --accent: #0a4381;
            --accent-tint: #e8f2fd;
            --danger: #860f1a;
            --danger-tint: #fdeff0;
            --warning: #643500;
            --warning-tint: #fff4e2;
            --success: #0c4d2d;
            --success-tint: #e8f7ee;
            --violet: #46249b;
            --violet-tint: #f2eefd;
            --teal: #044a52;
            --teal-tint: #e5f6f8;
            --rose: #821244;
            --rose-tint: #fdeef4;

            --overlay: var(--surface);
            --backdrop: #0b162299;
            --default: var(--surface-secondary);
            --default-foreground: var(--foreground);
            --danger-foreground: var(--accent-foreground);
            --field-background: var(--surface);
            --field-foreground: var(--foreground);
            --border: var(--field-border);
            --surface-foreground: var(--foreground);
            --surface-secondary-foreground: var(--foreground);
            --surface-tertiary-foreground: var(--foreground);
            --overlay-foreground: var(--foreground);
            --segment-foreground: var(--foreground);
            --link: var(--foreground);
            --surface-tertiary: var(--surface-secondary);
            --fill: var(--surface-secondary);
            --fill-hover: var(--surface-secondary);
            --field-placeholder: var(--muted);
            --success-foreground: var(--accent-foreground);
            --warning-foreground: var(--accent-foreground);
            --segment: var(--surface);
            --focus: var(--accent);
            --surface-shadow: 0 0 0 0 #00000000;
            --overlay-shadow: 0 0 0 0 #00000000;
            --field-shadow: 0 0 0 0 #00000000;
        }

        @variant dark-contrast {
            --background: #000000;
            --surface: #0b0d10;
            --surface-secondary: #1c1f25;
            --separator: #a9b2be;
            --field-border: #f1f3f5;
            --outline: #f1f3f5;
            --foreground: #ffffff;
            --muted: #d9dee5;
            --accent-foreground: #000000;
            --agenda: #0f2a48;
            --agenda-foreground: #ffffff;
            --agenda-muted: #ffffff;
            --accent: #a5d2ff;
            --accent-tint: #0f2032;
            --danger: #ffbcc0;
            --danger-tint: #2e1215;
            --warning: #ffd699;
            --warning-tint: #2b1e08;
            --success: #a0ebc2;
            --success-tint: #0b2315;
            --violet: #d6c8ff;
            --violet-tint: #1d1735;
            --teal: #a0e8f0;
            --teal-tint: #092225;
            --rose: #ffbfd9;
            --rose-tint: #2c111e;

            --overlay: var(--surface);
            --backdrop: #000000b3;
            --default: var(--surface-secondary);
            --default-foreground: var(--foreground);
            --danger-foreground: var(--accent-foreground);
            --field-background: var(--surface);
            --field-foreground: var(--foreground);
            --border: var(--field-border);
            --surface-foreground: var(--foreground);
            --surface-secondary-foreground: var(--foreground);
            --surface-tertiary-foreground: var(--foreground);
            --overlay-foreground: var(--foreground);
            --segment-foreground: var(--foreground);
            --link: var(--foreground);
            --surface-tertiary: var(--surface-secondary);
            --fill: var(--surface-secondary);
            --fill-hover: var(--surface-secondary);
            --field-placeholder: var(--muted);
            --success-foreground: var(--accent-foreground);
            --warning-foreground: var(--accent-foreground);
            --segment: var(--surface);
            --focus: var(--accent);
            --surface-shadow: 0 0 0 0 #00000000;
            --overlay-shadow: 0 0 0 0 #00000000;
            --field-shadow: 0 0 0 0 #00000000;
        }
    }
}
