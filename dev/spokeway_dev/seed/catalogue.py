"""The tours to seed. `TourFacts.fill_text` replaces the placeholders with real names."""

from dataclasses import dataclass

from spokeway.tours.models import TourKind


@dataclass(frozen=True)
class TourOutline:
    kind: TourKind
    distance_km: int
    title: str
    introduction: str
    is_round_trip: bool = True
    is_featured: bool = False


TOUR_OUTLINES = (
    TourOutline(
        TourKind.OFFICIAL,
        34,
        "{landmark} Circuit",
        "The ride to start with if you are new here: {km} unhurried kilometres that show the "
        "region at its best, with {landmark} as the centrepiece.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.OFFICIAL,
        18,
        "Little {start} Round",
        "Short enough for a free morning and varied enough to feel like a day out. You are back "
        "in {start} in time for lunch.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.OFFICIAL,
        66,
        "Grand Tour of the {town} Country",
        "The big one. Set off early, pack a second bottle and watch the landscape change around "
        "you for {km} kilometres.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.OFFICIAL,
        28,
        "{landmark} Way",
        "A one-way ride from {start} that never shows you the same view twice. Check the wind in "
        "the morning: it works just as well in reverse.",
        is_round_trip=False,
    ),
    TourOutline(
        TourKind.OFFICIAL,
        42,
        "{town} Country Lanes",
        "Lanes, field edges and village streets, strung together for riders who would rather look"
        " around than look at the clock.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        23,
        "Discovering {landmark}",
        "A half-day loop with a clear goal. Ride out to {landmark}, stay as long as you like and "
        "return by a different way.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        55,
        "{start} Horizons",
        "A wide arc through the country beyond {start}, for days when the legs are good and the "
        "evening is long.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        14,
        "{town} Family Loop",
        "Only {km} kilometres, which leaves room for snack breaks, detours on foot and riders on "
        "small wheels.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        45,
        "{start} to {finish} Crossing",
        "See how the region fits together by riding straight across it, from {start} all the way "
        "to {finish}.",
        is_round_trip=False,
    ),
    TourOutline(
        TourKind.OFFICIAL,
        37,
        "{landmark} Heritage Trail",
        "People have built, worked and travelled here for centuries. This loop links some of what"
        " they left behind.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        26,
        "Ring Around {town}",
        "A compact round that you can join wherever suits you. Locals ride it all year, and it "
        "looks different every month.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        78,
        "The {start} Challenge",
        "For strong legs, at a full {km} kilometres. Ride it in one proud day, or split it in "
        "two with a night near {town}.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        20,
        "Easy Miles to {finish}",
        "A relaxed ride that ends somewhere new. Take your time on the way, and save some for a "
        "stroll through {finish}.",
        is_round_trip=False,
    ),
    TourOutline(
        TourKind.OFFICIAL,
        48,
        "{landmark} Panorama Route",
        "A full day in the saddle at sightseeing pace, with a reason to stop whenever you begin "
        "to want one.",
    ),
    TourOutline(
        TourKind.OFFICIAL,
        31,
        "{start} Village Round",
        "From one village centre to the next by the back ways, where the loudest thing is usually"
        " your own bell.",
    ),
    TourOutline(
        TourKind.TIP,
        12,
        "After work around {start}",
        "Shut the laptop and pump up the tyres. These {km} kilometres fit between the end of the "
        "day and dinner.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.TIP,
        24,
        "A picnic ride to {landmark}",
        "Fill a pannier with bread, cheese and a blanket. {landmark} is the excuse, and the ride "
        "home works it off.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.TIP,
        16,
        "First ride of spring to {finish}",
        "A gentle way to wake up the bike and the legs after winter, with no ambition beyond "
        "arriving in {finish}.",
        is_round_trip=False,
    ),
    TourOutline(
        TourKind.TIP,
        38,
        "A slow Sunday near {town}",
        "Leave after a late breakfast, stop whenever something catches your eye and roll back "
        "into {start} for cake.",
    ),
    TourOutline(
        TourKind.TIP,
        58,
        "One battery, {km} kilometres",
        "A day trip sized for an e-bike on a single charge. Keep to eco mode as far as {town} and"
        " spend the rest on the way home.",
    ),
    TourOutline(
        TourKind.TIP,
        21,
        "Golden hour at {landmark}",
        "Start two hours before sunset and bring your lights. The low sun does wonders for "
        "{landmark}.",
    ),
    TourOutline(
        TourKind.COMMUNITY,
        33,
        "Our favourite Sunday loop from {start}",
        "We have ridden this at least a dozen times and still argue about which direction is "
        "better. Our break is always at {landmark}. Bring a flask.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.COMMUNITY,
        17,
        "To {landmark} with the kids",
        "Tested with a seven-year-old and a trailer. {km} km was just right, with one long stop "
        "at {landmark} and only a little bribery towards the end.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.COMMUNITY,
        62,
        "Training lap via {town}",
        "My weekend long ride. Go out steady as far as {town} and you will have something left "
        "for the way home. Quietest before nine.",
    ),
    TourOutline(
        TourKind.COMMUNITY,
        27,
        "Tailwind to {finish}",
        "We only ride this one when the wind is behind us, and then it feels like cheating. Do "
        "stop at {landmark}, even if you are flying.",
        is_round_trip=False,
    ),
    TourOutline(
        TourKind.COMMUNITY,
        22,
        "Showing visitors {landmark}",
        "Whenever friends come to stay we borrow two bikes and take them round here. Nobody has "
        "complained yet, and two have bought bikes since.",
        is_featured=True,
    ),
    TourOutline(
        TourKind.COMMUNITY,
        44,
        "The long way round {start}",
        "This began as a wrong turn near {town} and turned out better than the ride I had "
        "planned. I have tidied it up since.",
    ),
    TourOutline(
        TourKind.COMMUNITY,
        13,
        "Head-clearing round near {town}",
        "No records, no stops, just {km} km to forget the day. Lovely in the early morning too.",
    ),
    TourOutline(
        TourKind.COMMUNITY,
        52,
        "Birthday ride from {start}",
        "Eight friends, one puncture and a cake that survived the whole way in a front basket. We"
        " would all do it again.",
        is_round_trip=False,
    ),
    TourOutline(
        TourKind.COMMUNITY,
        29,
        "Autumn colours around {town}",
        "Best in late October. Wet leaves make the corners slippery, so take it easy, and warm up"
        " at {landmark}.",
    ),
    TourOutline(
        TourKind.PRIVATE,
        25,
        "Saturday with Sam",
        "Meet in {start} at ten. Lunch near {landmark}.",
    ),
    TourOutline(
        TourKind.PRIVATE,
        40,
        "Idea for the summer: {finish}",
        "",
        is_round_trip=False,
    ),
)
