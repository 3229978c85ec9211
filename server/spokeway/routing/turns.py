"""Whether a junction needs an instruction, and which."""

from spokeway.routing.attributes import WayClass
from spokeway.routing.junctions import Junction
from spokeway.routing.route import ManeuverType

SLIGHT_TURN_ANGLE = 20
TURN_ANGLE = 45
SHARP_TURN_ANGLE = 135
U_TURN_ANGLE = 170
# The route is the obvious way on when every branch turns by this much more than it does.
OBVIOUS_MARGIN_ANGLE = 20
# Two ways ahead that are closer than this form a fork.
FORK_ANGLE = 55
# A branch that turns further leads back, as the opposite carriageway does.
MAX_ONWARD_ANGLE = 110


def classify_junction(junction: Junction) -> ManeuverType | None:
    """Return None where a rider without instructions would stay on the route."""
    if junction.is_reversal:
        return "uTurn"
    turn = abs(junction.angle)
    rivals = [b for b in junction.branches if abs(b.angle) < turn + OBVIOUS_MARGIN_ANGLE]
    changes_name = junction.name_after not in (0, junction.name_before)
    if turn >= TURN_ANGLE:
        return name_turn(junction.angle) if rivals or changes_name else None

    if junction.name_after == junction.name_before != 0:
        # The street's own course wins against a side street that is no straighter.
        rivals = [b for b in rivals if b.name in (0, junction.name_before) or abs(b.angle) < turn]
    fork_sides = {b.is_right_of_route for b in rivals if abs(b.angle - junction.angle) < FORK_ANGLE}
    if len(fork_sides) == 1:
        return "keepLeft" if True in fork_sides else "keepRight"
    if rivals or (changes_name and is_street_continued_by_branch(junction)):
        return name_turn(junction.angle)
    return None


def is_street_continued_by_branch(junction: Junction) -> bool:
    return junction.name_before != 0 and any(
        branch.name == junction.name_before and abs(branch.angle) < MAX_ONWARD_ANGLE
        for branch in junction.branches
    )


def offers_same_turn(crossing: Junction, turn: Junction) -> bool:
    """Whether a rider who is told of `turn` could take a road at `crossing` by mistake."""
    return abs(turn.angle) >= TURN_ANGLE and any(
        branch.way_class != WayClass.CYCLEWAY and abs(branch.angle - turn.angle) < TURN_ANGLE
        for branch in crossing.branches
    )


def name_turn(angle: float) -> ManeuverType:
    is_right = angle > 0
    if abs(angle) < SLIGHT_TURN_ANGLE:
        return "straight"
    if abs(angle) < TURN_ANGLE:
        return "slightRight" if is_right else "slightLeft"
    if abs(angle) < SHARP_TURN_ANGLE:
        return "right" if is_right else "left"
    if abs(angle) < U_TURN_ANGLE:
        return "sharpRight" if is_right else "sharpLeft"
    return "uTurn"
