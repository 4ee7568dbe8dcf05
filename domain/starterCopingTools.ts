import type { CopingTool } from './copingTool';

export type StarterCopingTool = Pick<CopingTool, 'name' | 'category' | 'howTo'>;

/** Each text is in the client's voice and offers a choice or a way to stop. None relies on pain or on closed eyes. */
export const STARTER_COPING_TOOLS: StarterCopingTool[] = [
    {
        name: 'Longer out-breath',
        category: 'calming',
        howTo: 'I breathe in gently for about four counts and out for about six, five times over. My eyes can stay open. If I get dizzy or more anxious, I go back to my normal breathing and try another tool.',
    },
    {
        name: 'Ride out the urge',
        category: 'calming',
        howTo: 'I name it: “This is an urge, and urges pass.” I move away from whatever set it off, set a timer for 15 minutes and keep my hands busy. If it is still strong when the timer ends, I call someone.',
    },
    {
        name: 'Talk to myself like a friend',
        category: 'calming',
        howTo: 'I think of what I would say to a friend having this same day, then say it to myself. If kind words feel false right now, plain ones work too: “This is hard, and I am still here.”',
    },
    {
        name: 'Five things around me',
        category: 'grounding',
        howTo: 'I look around slowly and name five things I can see, four I can touch, three I can hear, two I can smell and one I can taste. I can skip any sense that does not feel good today.',
    },
    {
        name: 'Here and now',
        category: 'grounding',
        howTo: 'I press my feet or my back into whatever is holding me up. I say my name, today’s date and where I am. Then I find one thing nearby that shows me it is today, not back then.',
    },
    {
        name: 'Something to hold',
        category: 'grounding',
        howTo: 'I keep a small thing in my pocket, like a smooth stone or a coin. When I feel far away, I hold it and describe it to myself: its weight, its edges, whether it is warm or cool.',
    },
    {
        name: 'Reach one safe person',
        category: 'social',
        howTo: 'I call or text someone I trust: “Rough day. Do you have five minutes?” I share only what I want to. If they don’t answer, I try the next person. In the United States I can call or text 988 at any hour.',
    },
    {
        name: 'Be around people',
        category: 'social',
        howTo: 'I go somewhere I feel safe and other people are nearby, like a meeting, a drop-in center or the library. I don’t have to talk. I can sit near the door and leave when I choose.',
    },
    {
        name: 'Move for ten minutes',
        category: 'physical',
        howTo: 'I walk, roll or stretch at an easy pace. Outside, I pick a route that feels safe and stays clear of places that pull at me. Indoors or seated counts too. I stop if anything hurts.',
    },
    {
        name: 'Check the basics',
        category: 'physical',
        howTo: 'I ask myself: have I had water, food and rest? Am I too hot or too cold? Have I taken any medication as prescribed? I pick the easiest one to take care of and start there.',
    },
    {
        name: 'Put it on paper',
        category: 'other',
        howTo: 'For five minutes I write or draw what is on my mind, leaving out anything I am not ready for. I finish with one small thing I can do next. Then I keep the page somewhere private or tear it up.',
    },
    {
        name: 'Three steady songs',
        category: 'other',
        howTo: 'On a good day, I pick three songs that settle me and are not tied to hard times. When things get heavy, I play them and follow one instrument, or hum along. I skip any song that stirs things up.',
    },
];

/** The client's copy of starterTool, matched by name without regard to case. */
export function findAddedTool(tools: CopingTool[], starterTool: StarterCopingTool): CopingTool | undefined {
    return tools.find((tool) => tool.name.toLowerCase() === starterTool.name.toLowerCase());
}
