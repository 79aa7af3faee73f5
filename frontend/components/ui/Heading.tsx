import { Type, type TypeProps } from "./Type";

/** Past this, a headline takes the smaller size so that it leaves room for the screen. */
const LONG_HEADLINE = 40;

export function Heading({ as = "section", children, ...props }: TypeProps & { children: string }) {
    const size = as === "headline" && children.length > LONG_HEADLINE ? "sheetHeadline" : as;
    return (
        <Type role="heading" aria-level={as === "headline" ? 1 : 2} as={size} {...props}>
            {children}
        </Type>
    );
}
